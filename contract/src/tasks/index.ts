export * from './routes';
export * from './tracking';
