import { GENERAL } from '@muster/contract';
import { groupChanged, groupCreated, membersJoined, membersLeft } from '../groups';
import { publishPerViewerToPeople } from '../platform';
import { publishConversation } from './actions/notify';
import { markHistoryRead } from './actions/readMarks';
import { insertTopic } from './actions/topics';

export const listeners = [
  groupCreated.listen(async (tx, { groupId }) => {
    await insertTopic(tx, { id: groupId, conversationId: groupId, name: GENERAL });
  }),
  groupChanged.listen(async (tx, { groupId, userIds }) =>
    userIds ? publishPerViewerToPeople(tx, userIds, 'conversation:update', groupId) : publishConversation(tx, groupId),
  ),
  membersJoined.listen(async (tx, { groupId, userIds }) => {
    await markHistoryRead(tx, groupId, userIds);
    publishPerViewerToPeople(tx, userIds, 'conversation:update', groupId);
  }),
  membersLeft.listen(async (tx, { groupId, userIds }) =>
    publishPerViewerToPeople(tx, userIds, 'conversation:update', groupId),
  ),
];
