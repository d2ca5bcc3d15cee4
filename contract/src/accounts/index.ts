export * from './admin';
export * from './security';
export * from './signIn';
