import { callCommands, chatRoutes, type Call, type CallKind } from '@muster/contract';
import { api, ApiError, messageOf } from '@/services/api';
import { sendCommand } from '@/services/realtime/socket';
import { toast } from '@/services/toast';
import { outOfCall, useCallStore } from '@/stores/call';
import { isOffline } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { createCallMedia, type CallMedia } from './callMedia';
import { captureCamera, captureMicrophone, promptForMicrophone } from './capture';
import { device } from './device';
import { othersIn, findAttendee, whyAbsent, whyOver } from './wording';

const NOTICE_MS = 6000;
const NO_CAMERA = 'The camera is not available, so you are on voice only.';

const { getState, setState } = useCallStore;
const myId = () => useSession.getState().user?.id;

let media: CallMedia | undefined;
let noticeTimer: ReturnType<typeof setTimeout> | undefined;

export const mediaOf = (callId = getState().call?.id) => (callId === getState().call?.id ? media : undefined);

export function showNotice(notice: string) {
  clearTimeout(noticeTimer);
  setState({ notice });
  noticeTimer = setTimeout(() => setState({ notice: null }), NOTICE_MS);
}

/** Releases the camera and microphone, and closes the call screen. */
function tearDown() {
  const { camera } = getState();
  media?.stop();
  media = undefined;
  if (camera) device.release(camera);
  device.stopAudio();
  clearTimeout(noticeTimer);
  setState(outOfCall);
}

export function leaveCall() {
  const { call } = getState();
  if (!call) return;
  // If this does not arrive, the server drops the person when its pings go unanswered.
  sendCommand(callCommands.leave, { callId: call.id }).catch(() => {});
  tearDown();
}

export function closeCall(call: Call) {
  if (!mediaOf(call.id)) return;
  tearDown();
  const reason = whyOver(call, myId());
  if (call.answeredAt && findAttendee(call, myId())?.status === 'left') toast.done(reason);
  else toast.problem(reason);
}

/** Takes in a newer state of the call that this device is in. */
export function followCall(call: Call) {
  const known = getState().call;
  if (known?.id !== call.id || known.version > call.version) return;
  if (findAttendee(call, myId())?.status !== 'joined') return closeCall(call);
  const changed = othersIn(call, myId()).filter(
    ({ person, status }) => findAttendee(known, person.id)?.status !== status,
  );
  const [absence, ...more] = changed.flatMap((attendee) => whyAbsent(attendee) ?? []);
  if (absence) showNotice(more.length > 0 ? `${more.length + 1} people did not join.` : absence);
  setState({ call });
  media?.follow(call);
}

async function join(kind: CallKind, ask: () => Promise<Call>): Promise<void> {
  if (getState().call || getState().isJoining) return;
  if (isOffline()) return toast.problem('You are offline. Calls need a connection.');
  setState({ isJoining: true });
  const microphone = await captureMicrophone();
  if (!microphone) {
    const wantsRetry = await promptForMicrophone();
    setState({ isJoining: false });
    return wantsRetry ? join(kind, ask) : undefined;
  }
  const camera = kind === 'video' ? await captureCamera() : null;
  let call: Call;
  try {
    call = await ask();
  } catch (error) {
    for (const track of [microphone, camera]) if (track) device.release(track);
    setState({ isJoining: false });
    return toast.problem(error);
  }
  media = createCallMedia({ callId: call.id, joinedAt: findAttendee(call, myId())?.joinedAt }, microphone, {
    onCall: followCall,
    onFailure(problem) {
      // Leaving would hang up the device that has the call now.
      if (problem instanceof ApiError && problem.code === 'callMoved') tearDown();
      else leaveCall();
      toast.problem(problem);
    },
  });
  const speaker = kind === 'video' || !device.hasEarpiece;
  setState({ isJoining: false, call, camera, speaker });
  dropRing(call.id);
  device.startAudio(kind);
  // A phone starts on a headset if it has one.
  if (!device.hasEarpiece) device.setSpeaker(speaker);
  if (call.endedAt) return closeCall(call);
  if (kind === 'video' && !camera) showNotice(NO_CAMERA);
  await media.connect();
}

export const callChat = (conversationId: string, kind: CallKind, userIds?: string[]) =>
  join(kind, () => sendCommand(callCommands.start, { conversationId, kind, userIds }));

export const joinGroupCall = (conversationId: string, kind: CallKind) =>
  join(kind, () => sendCommand(callCommands.start, { conversationId, kind, joinOnly: true }));

export const callPerson = (userId: string, kind: CallKind) =>
  join(kind, async () => {
    const chat = await api(chatRoutes.create, { body: { kind: 'direct', userId } });
    return sendCommand(callCommands.start, { conversationId: chat.id, kind });
  });

export const dropRing = (callId: string) =>
  setState(({ rings }) => ({ rings: rings.filter(({ id }) => id !== callId) }));

export function declineCall(callId: string) {
  dropRing(callId);
  // If this does not arrive, the call rings out.
  sendCommand(callCommands.decline, { callId }).catch(() => {});
}

export const acceptCall = ({ id: callId, kind }: Call) =>
  join(kind, () =>
    sendCommand(callCommands.accept, { callId }).catch((error: ApiError) => {
      if (!error.isTemporary) declineCall(callId);
      throw error;
    }),
  );

export const addParticipants = (callId: string, userIds: string[]) =>
  sendCommand(callCommands.invite, { callId, userIds }).catch((error) => showNotice(messageOf(error)));

export function toggleMute() {
  setState(({ muted }) => ({ muted: !muted }));
  media?.applyDevices();
}

export function toggleSpeaker() {
  setState(({ speaker }) => ({ speaker: !speaker }));
  device.setSpeaker(getState().speaker);
}

export async function toggleCamera() {
  const [mediaBefore, before] = [media, getState().camera];
  const camera = before ? null : await captureCamera();
  // The call may have ended, or a second press may have won, while the camera was starting.
  if (media !== mediaBefore || getState().camera !== before) return void (camera && device.release(camera));
  if (!before && !camera) return showNotice(NO_CAMERA);
  setState({ camera });
  media?.applyDevices();
  if (before) device.release(before);
}
