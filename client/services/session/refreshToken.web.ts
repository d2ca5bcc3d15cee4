// In a browser the token is an HttpOnly cookie, which scripts never see.
export const CLIENT_KIND = 'web';
export const readRefreshToken = async () => undefined;
export const keepRefreshToken = async () => {};
