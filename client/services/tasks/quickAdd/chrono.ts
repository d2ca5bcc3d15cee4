// Jest cannot resolve the package's `./en` entry.
import { en } from 'chrono-node';

export const loadChrono = async () => en;
