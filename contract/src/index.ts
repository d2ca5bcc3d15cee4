export * from './common';
export * from './events';
export * from './route';
export * from './streamFollower';

export * from './accounts';
export * from './adminConsole';
export * from './announcements';
export * from './calls';
export * from './chat';
export * from './directory';
export * from './files';
export * from './forms';
export * from './hubs';
export * from './notifications';
export * from './taskTracking';
export * from './tasks';
export * from './workCredentials';
