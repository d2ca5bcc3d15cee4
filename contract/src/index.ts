export * from './common';
export * from './route';
export * from './events';
export * from './streamFollower';

export * from './accounts';

export * from './directory';

export * from './chat';

export * from './tasks';

export * from './files';

export * from './notifications';
