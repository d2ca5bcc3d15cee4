// A browser has the computer's own screen lock and nothing of ours.
export const hasScreenLock = async () => false;
export const proveOwner = async () => false;
