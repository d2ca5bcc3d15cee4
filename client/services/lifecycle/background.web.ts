/** A browser keeps an open tab connected, and does nothing for a closed one. */
export function workInBackground(): void {}
