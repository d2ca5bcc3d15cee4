import { callCommands } from '@muster/contract';
import { createGroup } from '../../support/groups';
import { on } from '../world';

export const OPEN = 'call:ringing';

export async function privateCalls({ server, owner, colleague, group, socketOf }) {
  const [guest, caller] = [await server.person('Gus'), await server.person('Cal')];
  const otherGroup = await createGroup(caller, [guest], 'Private too');
  const call = await (await socketOf(owner)).send(callCommands.start, { conversationId: group.id, kind: 'voice' });
  const inCall = { callId: call.id };
  return {
    'GET /conversations/:id/call': on(group),
    'GET /calls/:id': on(call),
    'call:accept': { ...inCall, by: colleague },
    'call:invite': { ...inCall, userIds: [guest.id] },
    'call:decline': { ...inCall, by: guest },
    'call:connect': { ...inCall, muted: false, camera: false },
    'call:signal': { ...inCall, link: { line: call.id, flow: 'sendrecv', peerId: colleague.id } },
    'call:devices': { ...inCall, muted: true, camera: false },
    'call:alive': inCall,
    'call:leave': inCall,
    'call:start': { conversationId: otherGroup.id, kind: 'voice', by: caller },
  };
}
