import { on } from '../world';

export async function privateCalls({ server, group }) {
  const newcomer = await server.person('Noor');
  const member = { userId: newcomer.id };
  return {
    'PATCH /groups/:id': on(group, { name: 'Private plans' }),
    'GET /conversations/:id/members': on(group),
    'POST /conversations/:id/members': on(group, { userIds: [newcomer.id] }),
    'PATCH /conversations/:id/members/:userId': on(group, { role: 'admin' }, member),
    'DELETE /conversations/:id/members/:userId': on(group, undefined, member),
  };
}
