import { groupRoutes, taskRoutes } from '@muster/contract';
import { expect, test } from 'vitest';
import { cluster } from '../support/cluster';
import { createGroup } from '../support/groups';
import { create, edit, forEveryone, leave, move, outcome, read, review, setAccount, tasksOf } from './support';

const TRIES = 25;

test(
  'on two servers, no race leaves a task with someone who has gone, or a slot with two tasks',
  { timeout: 240_000 },
  async () => {
    const { home, others, via } = await cluster();
    const maya = await home.admin();
    const people = await Promise.all(Array.from({ length: 4 * TRIES + 1 }, (_, at) => home.person(`Picker ${at}`)));
    const group = await createGroup(maya, people);
    const [here, there] = [via(maya, others[0]), (person) => ({ id: person.id, ...via(person, others[1]) })];
    const remove = (person) => here.call(groupRoutes.removeMember, { params: { id: group.id, userId: person.id } });
    const claim = (person, task) => there(person).call(taskRoutes.claim, { params: task });

    const races = {
      'claim and removal': (person, task) => [claim(person, task), remove(person)],
      'assign and leave': (person, task) => [
        edit(here, task, { assigneeGroupId: group.id, assigneeUserId: person.id }),
        leave(there(person), group),
      ],
      'claim and disable': (person, task) => [claim(person, task), setAccount(here, person, 'disabled')],
      'ask everyone and leave': (person, task) => [edit(here, task, forEveryone(group)), leave(there(person), group)],
    };
    for (const [name, race] of Object.entries(races)) {
      for (let round = 0; round < TRIES; round++) {
        const person = people.pop();
        const task = await create(maya, { assigneeGroupId: group.id });
        await person.token();
        const [work, departure] = await Promise.all(race(person, task).map(outcome));
        expect([work < 500, departure], name).toEqual([true, 200]);
        const { assigneeUserId, progress } = await read(maya, task);
        expect(assigneeUserId, name).toBeNull();
        if (progress) expect(progress.total, name).toBe(people.length + 1);
        await maya.call(taskRoutes.remove, { params: task });
      }
    }

    const [worker] = people;
    for (let round = 0; round < TRIES; round++) {
      const fields = {
        assigneeUserId: worker.id,
        checkedBy: 'creator',
        dueDate: '2099-01-01',
        repeat: { every: 'day' },
      };
      const task = await create(maya, fields);
      await Promise.all([
        move(there(worker), task, 'done'),
        move(via(worker, others[0]), task, 'done'),
        edit(here, task, { title: 'Count', scope: 'series' }),
      ]);
      const ofSeries = async () => (await tasksOf(worker)).filter(({ seriesId }) => seriesId === task.seriesId);
      expect(await ofSeries()).toMatchObject([{ dueDate: '2099-01-02', title: 'Count' }]);
      const decisions = [review(here, task, 'accepted'), review(there(maya), task, 'sentBack', { reason: 'Again' })];
      const [accepted, sentBack] = await Promise.all(decisions.map(outcome));
      expect([accepted, sentBack].sort()).toEqual([200, 409]);
      expect(await ofSeries()).toMatchObject([{ dueDate: accepted === 200 ? '2099-01-02' : '2099-01-01' }]);
    }
  },
);
