import { chatRoutes } from '@muster/contract';

export const createGroup = (admin, members, name = 'North Depot') =>
  admin.call(chatRoutes.create, { body: { kind: 'group', name, memberIds: members.map(({ id }) => id) } });
