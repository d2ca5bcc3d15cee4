// A browser has the computer's own screen lock and nothing of ours.
export const AppLockSwitch = () => null;
export const AppLock = () => null;
