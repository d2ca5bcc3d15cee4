export * from './accountsAdmin';
export * from './accountsAudit';
export * from './accountsSecurity';
export * from './accountsSignIn';
