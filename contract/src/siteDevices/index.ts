export * from './devices';
export * from './help';
export * from './leftWork';
