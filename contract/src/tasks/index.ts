export * from './routes';
export * from './tracking';
export * from './viewRules';
