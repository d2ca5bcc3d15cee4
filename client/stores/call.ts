import type { Call } from '@muster/contract';
import { create } from 'zustand';

/** What arrives from one other person. */
export interface RemoteMedia {
  isConnected: boolean;
  video?: MediaStreamTrack;
}

interface CallStore {
  /** Calls that ring for this person, oldest first. */
  rings: Call[];
  /** From pressing a call button until the server has answered. */
  isJoining: boolean;
  /** The call that this device is in. */
  call: Call | null;
  muted: boolean;
  speaker: boolean;
  camera: MediaStreamTrack | null;
  /** By person. In a large call, only those whom the media server sends. */
  remote: Record<string, RemoteMedia>;
  isReconnecting: boolean;
  /** Shown on the call screen, which covers the toasts. */
  notice: string | null;
}

export const outOfCall = {
  isJoining: false,
  call: null,
  muted: false,
  speaker: true,
  camera: null,
  remote: {},
  isReconnecting: false,
  notice: null,
} satisfies Partial<CallStore>;

export const useCallStore = create<CallStore>(() => ({ rings: [], ...outOfCall }));
