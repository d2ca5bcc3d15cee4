/** On a phone, the requests that any use makes keep the sign-in alive. */
export const watchActivity = (): (() => void) => () => {};
