import { SECOND, type Negotiation } from '@muster/contract';
import Handle from 'janode/handle';

const ANSWER_WITHIN_MS = 8 * SECOND;

/** Error codes of the videoroom plugin. */
export const NO_SUCH_ROOM = 426;
export const ROOM_EXISTS = 427;
export const NO_SUCH_FEED = 428;

export interface Publisher {
  id: number;
  /** The person's id. */
  display: string;
  talking?: boolean;
}

export interface RoomEvent {
  videoroom: string;
  id?: number;
  private_id?: number;
  publishers?: Publisher[];
  /** A feed, or `ok` when it is this handle that has left. */
  leaving?: number | 'ok';
  unpublished?: number | 'ok';
  streams?: { mid: string; active?: boolean; feed_display?: string }[];
  error?: string;
  error_code?: number;
}

interface JanusMessage {
  transaction?: string;
  plugindata: { data: RoomEvent };
  jsep?: Negotiation['description'];
}

/** Speaks the plugin's own messages, so that answers and unasked events take one path: the `room` event. */
export class RoomHandle extends Handle {
  handleMessage({ transaction, plugindata: { data }, jsep }: JanusMessage) {
    if (data.error) {
      this.closeTransactionWithError(transaction, Object.assign(new Error(data.error), { code: data.error_code }));
    } else {
      this.emit('room', data, jsep && { type: jsep.type, sdp: jsep.sdp });
      this.closeTransactionWithSuccess(transaction, data);
    }
    return data;
  }

  ask(body: object, jsep?: Negotiation['description']) {
    return this.sendRequest({ janus: 'message', body, jsep }, ANSWER_WITHIN_MS) as Promise<RoomEvent>;
  }

  addCandidate(candidate: Negotiation['candidate']) {
    return this.sendRequest({ janus: 'trickle', candidate }, ANSWER_WITHIN_MS);
  }
}

/** For `catch`: lets these error codes pass. */
export const tolerate =
  (...codes: number[]) =>
  (error: { code?: number }) => {
    if (!codes.includes(error.code!)) throw error;
  };

/** Janus numbers its rooms and feeds. The end of a random UUID is 48 random bits. */
export const janusId = (uuid: string) => parseInt(uuid.slice(-12), 16);
