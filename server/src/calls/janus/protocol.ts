import type { Negotiation } from '@muster/contract';

/** Error codes of the videoroom plugin. */
export const NO_SUCH_ROOM = 426;
export const ROOM_EXISTS = 427;
export const NO_SUCH_FEED = 428;

export type Description = Negotiation['description'];

/** What the videoroom plugin says, asked or not. */
export interface RoomEvent {
  videoroom: string;
  id?: number;
  private_id?: number;
  /** `display` is the person's id. */
  publishers?: { id: number; display: string; talking?: boolean }[];
  /** A feed, or `ok` when it is this handle that has left. */
  leaving?: number | 'ok';
  unpublished?: number | 'ok';
  kicked?: number;
  streams?: { mid: string; active?: boolean; feed_display?: string }[];
  error?: string;
  error_code?: number;
}

export interface JanusMessage {
  janus: string;
  transaction?: string;
  session_id?: number;
  /** The handle that it is about. */
  sender?: number;
  data?: { id: number };
  error?: { code: number; reason: string };
  plugindata?: { data: RoomEvent };
  jsep?: Description;
}

/** For `catch`: lets these error codes pass. */
export const tolerate =
  (...codes: number[]) =>
  (error: { code?: number }) => {
    if (!codes.includes(error.code!)) throw error;
  };

/** Janus numbers its rooms and feeds. The end of a random UUID is 48 random bits. */
export const janusId = (uuid: string) => parseInt(uuid.slice(-12), 16);
