import { conversationStream } from '@muster/contract';
import { publish, type Tx } from '../../platform';
import { loadGroups } from '../queries';

/** Every member gets the same few bytes, so a change to a large group stays cheap. */
export async function publishMembers(tx: Tx, id: string): Promise<void> {
  const { memberCount } = (await loadGroups(tx, [id])).get(id)!;
  publish(tx, conversationStream(id), 'members:update', { id, memberCount });
}
