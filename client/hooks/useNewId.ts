import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the record that this screen will create. It stays the same across retries, so nothing is made twice. */
export const useNewId = () => useState(randomUUID)[0];
