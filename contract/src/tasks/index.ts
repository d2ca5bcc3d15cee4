export * from './records';
export * from './repeats';
export * from './routes';
export * from './rules';
export * from './steps';
export * from './tracking';
export * from './viewRules';
export * from './views';
