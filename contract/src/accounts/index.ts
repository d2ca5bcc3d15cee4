export * from './admin';
export * from './passkeys';
export * from './security';
export * from './serverChoice';
export * from './signIn';
export * from './webauthn';
export * from './pin';
