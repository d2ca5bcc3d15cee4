import * as z from 'zod';
import { idParams, idSchema, instantSchema, SECOND } from '../common';
import { personRefSchema } from '../directory';
import { defineCommands } from '../events';
import { defineRoutes } from '../route';

export const RING_MS = 45 * SECOND;
export const MAX_CALL_SIZE = 50;
/** Without a media server, each person uploads their picture once for every other. */
export const MAX_DIRECT_CALL_SIZE = 8;
export const MAX_VIDEOS = 9;
export const CALL_MOVED = 'The call moved to another device.';

const kindSchema = z.enum(['voice', 'video']);
export type CallKind = z.output<typeof kindSchema>;

const attendeeSchema = z.object({
  person: personRefSchema,
  status: z.enum(['ringing', 'joined', 'left', 'declined', 'missed', 'busy', 'noRoom', 'lost', 'removed']),
  joinedAt: instantSchema.nullable(),
  muted: z.boolean(),
  camera: z.boolean(),
  /** Names this person's present media connections. It changes each time that they connect. */
  line: idSchema.nullable(),
});
export type Attendee = z.output<typeof attendeeSchema>;

export const isOnCall = ({ status }: Pick<Attendee, 'status'>) => status === 'ringing' || status === 'joined';

export const callSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  roomName: z.string(),
  kind: kindSchema,
  startedBy: idSchema,
  state: z.enum(['ringing', 'active', 'ended', 'missed']),
  startedAt: instantSchema,
  answeredAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** Who is in the call or, once it is over, who took part. */
  participants: z.array(idSchema),
  /** Everyone who was rung or joined. */
  attendees: z.array(attendeeSchema),
  groupName: z.string().nullable(),
  /** Rises with every change, so that a late copy can be ignored. */
  version: z.number(),
});
export type Call = z.output<typeof callSchema>;

/** Whether a call is going on in a group. `id` is the group's. */
const ongoingCallSchema = z.object({ id: idSchema, call: callSchema.pick({ id: true, kind: true }).nullable() });
export type OngoingCall = z.output<typeof ongoingCallSchema>;

/** One peer connection: to the person `peerId` or, without one, to the media server. */
const linkSchema = z.object({
  /** It lasts while someone in the call holds this line. */
  line: idSchema,
  /** A link to a person carries media both ways. The media server has one for each direction. */
  flow: z.enum(['sendrecv', 'sendonly', 'recvonly']),
  peerId: idSchema.nullable(),
});
export type CallLink = z.output<typeof linkSchema>;

const negotiationSchema = z.object({
  description: z.object({ type: z.enum(['offer', 'answer']), sdp: z.string().max(100_000) }).optional(),
  candidate: z
    .object({
      candidate: z.string().max(1000),
      sdpMid: z.string().max(32).nullish(),
      sdpMLineIndex: z.number().int().min(0).max(1000).nullish(),
    })
    .optional(),
});
export type Negotiation = z.output<typeof negotiationSchema>;

export interface CallSignal extends Negotiation {
  link: CallLink;
  /** With the media server's offer: whose media each section carries, by its mid. */
  sources?: Record<string, string>;
}

const iceServersSchema = z.array(z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() }));
export type IceServers = z.output<typeof iceServersSchema>;

declare module '../events' {
  interface ServerEvents {
    /** Sent to every member of a group when a call there starts or ends. */
    'call:ongoing': OngoingCall;
    'call:ring': Call;
    'call:update': Call;
    /** The call is over for the receiver. Their own status in it says why. */
    'call:end': Call;
    'call:signal': CallSignal & { callId: string };
    /** Answer with `call:alive`. The server asks because a phone's timers stop in the background. */
    'call:ping': { callId: string };
    /** The media server has dropped this line: send `call:connect` again. */
    'call:reconnect': { line: string };
  }
}

const aboutCall = z.object({ callId: idSchema });
const inviteesSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_CALL_SIZE - 1, `A call holds up to ${MAX_CALL_SIZE} people`);
const devicesSchema = z.object({ muted: z.boolean(), camera: z.boolean() });

export const callCommands = defineCommands({
  /** Joins the chat's call if one is going on. `userIds` picks the members to ring, as a group of over 50 must. */
  start: {
    event: 'call:start',
    payload: z.object({
      id: idSchema.optional(),
      conversationId: idSchema,
      kind: kindSchema,
      userIds: inviteesSchema.optional(),
      /** Refuses, rather than rings anyone, if the call has ended. */
      joinOnly: z.boolean().optional(),
    }),
    response: callSchema,
  },
  accept: { event: 'call:accept', payload: aboutCall, response: callSchema },
  decline: { event: 'call:decline', payload: aboutCall, response: callSchema },
  leave: { event: 'call:leave', payload: aboutCall, response: callSchema },
  invite: { event: 'call:invite', payload: aboutCall.extend({ userIds: inviteesSchema }), response: callSchema },
  /**
   * Gives this socket a new line, and names the links on which it must make an offer. `joinedAt` is when this device
   * joined: it is refused if the person has since joined on another.
   */
  connect: {
    event: 'call:connect',
    payload: aboutCall.extend({ ...devicesSchema.shape, joinedAt: instantSchema.nullish() }),
    response: z.object({ call: callSchema, line: idSchema, links: z.array(linkSchema), iceServers: iceServersSchema }),
  },
  signal: { event: 'call:signal', payload: aboutCall.extend({ link: linkSchema, ...negotiationSchema.shape }) },
  setDevices: { event: 'call:devices', payload: aboutCall.extend(devicesSchema.shape) },
  alive: {
    event: 'call:alive',
    payload: aboutCall,
    response: z.object({ call: callSchema, iceServers: iceServersSchema }),
  },
  /** The calls that ring for this person now. */
  ringing: { event: 'call:ringing', payload: z.object({}), response: z.array(callSchema) },
});

export const callRoutes = defineRoutes({
  ongoing: {
    method: 'GET',
    path: '/conversations/:id/call',
    summary: 'The call that is going on in a group, if there is one',
    params: idParams,
    response: ongoingCallSchema,
  },
  get: {
    method: 'GET',
    path: '/calls/:id',
    summary: 'A call that the caller was rung for or joined',
    params: idParams,
    response: callSchema,
  },
});
