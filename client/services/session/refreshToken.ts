import * as SecureStore from 'expo-secure-store';

const NAME = 'refreshToken';

export const CLIENT_KIND: 'phone' | 'web' = 'phone';

export const readRefreshToken = async () => (await SecureStore.getItemAsync(NAME)) ?? undefined;

export const keepRefreshToken = (token: string | undefined) =>
  token
    ? SecureStore.setItemAsync(NAME, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY })
    : SecureStore.deleteItemAsync(NAME);
