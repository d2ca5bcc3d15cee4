import { create } from 'zustand';

/** `connecting` is only the first attempt. After any failure it is `offline` until the socket is back. */
export const useConnection = create<{ state: 'connecting' | 'online' | 'offline' }>(() => ({ state: 'connecting' }));

export const isOffline = () => useConnection.getState().state === 'offline';
