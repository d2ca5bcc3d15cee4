import { peopleDisabled } from '../directory';
import { membersLeft } from '../groups';
import { lockCalls } from './access';
import { removeAttendees } from './actions/attendees';
import { attendeesOf, findAttendees, liveCallsIn } from './queries';

export const listeners = [
  peopleDisabled.listen(async (tx, { userIds }) => {
    await lockCalls(tx);
    await removeAttendees(tx, await findAttendees(tx, userIds), 'removed');
  }),
  membersLeft.listen(async (tx, { groupId, userIds }) => {
    await lockCalls(tx);
    for (const call of await liveCallsIn(tx, groupId)) {
      const former = (await attendeesOf(tx, call.id)).filter(({ userId }) => userIds.includes(userId));
      await removeAttendees(tx, former, 'removed');
    }
  }),
];
