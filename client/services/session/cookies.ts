/** A phone's tokens are not cookies. */
export function disarmCookies(): void {}
