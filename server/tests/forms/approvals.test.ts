import { randomUUID } from 'node:crypto';
import { accountAdminRoutes, notificationRoutes, submissionRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { decide, office } from './support';

const noticesOf = async (person) => (await person.all(notificationRoutes.list)).map((it) => it.title);
const waitingFor = (person) => person.all(submissionRoutes.list, { query: { filter: 'toApprove' } });
const withdraw = (person, submission) => person.attempt(submissionRoutes.withdraw, { params: submission });

test('approvers are asked in turn, and the last approval approves', async () => {
  const { ana, wei, sam, olga, create, submit } = await office();
  const submission = await submit(await create());
  const live = await ana.connect();
  expect(submission).toMatchObject({ state: 'pending', currentStep: 0, history: [] });
  expect(await wei.all(notificationRoutes.list)).toMatchObject([
    { kind: 'approval', targetId: submission.id, link: `/forms/submissions/${submission.id}` },
  ]);
  expect([await noticesOf(sam), await waitingFor(sam)]).toEqual([[], []]);
  const others = await Promise.all([ana, sam, olga].map((person) => decide(person, submission)));
  expect(others.map((it) => it.status)).toEqual([403, 403, 404]);

  expect((await decide(wei, submission)).body).toMatchObject({ state: 'pending', currentStep: 1 });
  expect(await noticesOf(sam)).toEqual(['Ana Ribeiro asks for your approval']);
  expect([await waitingFor(wei), await waitingFor(sam)]).toMatchObject([[], [{ id: submission.id }]]);
  await expect.poll(() => live.records('submission:update')).toEqual([{ id: submission.id }]);

  expect((await decide(sam, submission)).body).toMatchObject({ state: 'approved', waitingFor: null });
  expect(await noticesOf(ana)).toEqual(['Sam Idowu approved your submission']);
  expect((await withdraw(ana, submission)).status).toBe(409);
});

test('a rejection needs a comment and ends the chain', async () => {
  const { ana, wei, sam, create, submit } = await office();
  const submission = await submit(await create());
  expect((await decide(wei, submission, 'rejected', ' ')).body.fields).toHaveProperty('comment');
  expect((await decide(wei, submission, 'rejected', 'Stocktake week')).body).toMatchObject({
    state: 'rejected',
    history: [{ approverId: wei.id, decision: 'rejected', comment: 'Stocktake week' }],
  });
  expect((await decide(sam, submission)).status).toBe(409);
  expect([await noticesOf(ana), await noticesOf(sam)]).toEqual([['Wei Chen rejected your submission'], []]);
});

test.each([0, 1, 2])("the submitter's own step is skipped at place %i", async (place) => {
  const { ana, wei, sam, create, submit } = await office();
  const submission = await submit(await create({ steps: [wei.id, sam.id].toSpliced(place, 0, ana.id) }));
  expect(submission.waitingFor.id).toBe(wei.id);
  expect((await decide(wei, submission)).body.waitingFor.id).toBe(sam.id);
  const { body } = await decide(sam, submission);
  expect([body.state, body.history.length]).toEqual(['approved', 2]);
});

test('a form with no other approver is refused at submission', async () => {
  const { ana, create, trySubmit } = await office();
  const { status, body } = await trySubmit(await create({ steps: [ana.id] }));
  expect([status, body.message]).toEqual([400, expect.stringContaining('only approver')]);
  expect(await ana.all(submissionRoutes.list)).toEqual([]);
});

test('only the submitter withdraws, which takes the request off the approver', async () => {
  const { ana, wei, create, submit } = await office();
  const submission = await submit(await create());
  expect((await withdraw(wei, submission)).status).toBe(403);
  expect((await withdraw(ana, submission)).body).toMatchObject({ state: 'withdrawn' });
  expect([await waitingFor(wei), await noticesOf(wei)]).toEqual([[], []]);
  expect((await decide(wei, submission)).status).toBe(409);
});

test('a double tap submits once and decides once', async () => {
  const { ana, wei, sam, create, submit } = await office();
  const [form, id] = [await create(), randomUUID()];
  await Promise.all([submit(form, { id }), submit(form, { id })]);
  const taps = await Promise.all([decide(wei, { id }), decide(wei, { id }), decide(wei, { id })]);
  expect(taps.map((it) => it.status).sort()).toEqual([200, 409, 409]);
  expect(await ana.all(submissionRoutes.list)).toMatchObject([{ currentStep: 1, history: [{ approverId: wei.id }] }]);
  expect([await noticesOf(wei), await noticesOf(sam)].map((it) => it.length)).toEqual([1, 1]);
});

test('of a decision and a withdrawal at the same moment, exactly one counts', async () => {
  const { ana, wei, create, submit } = await office();
  const form = await create({ steps: [wei.id] });
  for (let round = 0; round < 8; round++) {
    const submission = await submit(form);
    const moves = [() => decide(wei, submission), () => withdraw(ana, submission)];
    const answers = await Promise.all((round % 2 ? moves : moves.reverse()).map((move) => move()));
    expect(answers.map((it) => it.status).sort()).toEqual([200, 409]);
    const { state, history } = answers.find((it) => it.status === 200).body;
    expect(await ana.call(submissionRoutes.get, { params: submission })).toMatchObject({ state, history });
  }
});

test('a disabled approver is named as the reason for a wait', async () => {
  const { server, ana, wei, create, submit } = await office();
  const submission = await submit(await create());
  expect(submission.waitingFor.isDisabled).toBe(false);
  await (await server.admin()).call(accountAdminRoutes.update, { params: wei, body: { status: 'disabled' } });
  expect(await ana.all(submissionRoutes.list)).toMatchObject([
    { waitingFor: { name: 'Wei Chen', isDisabled: true }, can: { withdraw: true } },
  ]);
});
