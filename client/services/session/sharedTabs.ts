/** Only a browser has tabs. */
export function followSharedSignIn(): void {}
