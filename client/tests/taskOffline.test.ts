import { shoot, unsentOnDisk } from './support/camera';
import { randomUUID } from 'node:crypto';
import { taskRoutes } from '@muster/contract';
import { waitFor } from '@testing-library/react-native';
import { realServer } from './support/realServer';
import { taskDevice } from './support/taskDevice';
import fc from 'fast-check';

const server = realServer({ MUSTER_RATE_FACTOR: '100' });

const EDITS = ['title', 'description', 'step', 'status', 'tick', 'comment', 'reading', 'photo', 'removePhoto'];
const FATES = ['requestLost', 'answerLost', 'doubled'];
const randomMove = fc.record({
  at: fc.nat(2),
  deed: fc.constantFrom(...EDITS, 'title', 'status', 'photo', ...FATES, 'online', 'online', 'offline', 'settle'),
  value: fc.nat(3),
});

test('random offline edits, answers and photos from three devices end in agreement, with nothing lost or overwritten unseen', async () => {
  const [lena, omar] = [await server.person('Lena Berg'), await server.person('Omar Haddad')];
  const owners = [lena, lena, omar];
  const devices = await Promise.all(owners.map((person) => taskDevice(server, person)));
  const ALL = { limit: 100 };

  async function run(moves) {
    const checklist = [
      { text: 'One' },
      { text: 'Two' },
      { text: 'Fridge', kind: 'number' },
      { text: 'Shelf', kind: 'photo' },
    ];
    const body = { title: 'Start', assigneeUserId: omar.id, checklist };
    const task = await lena.call(taskRoutes.create, { body });
    for (const device of devices) {
      await device.open(task);
      device.goOffline();
    }
    /** Each text typed, with the values that its author had seen and so may replace. */
    const typed = [];

    const [readings, photos] = [[], []];

    async function answer(device, deed, value) {
      const { holdFile, queueAnswer, queuePhotoRemoval } = device.app;
      const shown = device.shown(task);
      const [fridge, shelf] = task.checklist.slice(2).map(({ id }) => shown.checklist.find((step) => step.id === id));
      const removed = shelf.attachments[value % shelf.attachments.length];
      if (deed === 'reading') queueAnswer(shown, fridge, { value: readings.push(device) });
      else if (deed === 'photo') {
        const photo = await holdFile(shoot());
        photos.push({ device, name: photo.name });
        queueAnswer(shown, shelf, { addPhotos: [photo] });
      } else if (removed) {
        photos.find(({ name }) => name === removed.name).isRemoved = true;
        queuePhotoRemoval(shown, shelf, removed);
      }
    }

    function change(device, deed, value) {
      const { queueChange, queueEdit, queueStatus } = device.app;
      const shown = device.shown(task);
      const text = randomUUID();
      typed.push({ device, deed, text, saw: [shown[deed]] });
      if (deed === 'status') queueStatus(shown, ['open', 'inProgress', 'done', 'cancelled'][value]);
      else if (deed === 'tick')
        queueChange(shown, { type: 'tick', itemId: task.checklist[value % 2].id, done: value > 1 });
      else if (deed === 'comment') queueChange(shown, { type: 'comment', body: text, mentioned: [] });
      else if (deed !== 'step') queueEdit(shown, { [deed]: text });
      else
        queueEdit(shown, { checklist: [...shown.checklist, { id: text, text }] }, { baseChecklist: shown.checklist });
    }

    function settle(device, keep) {
      const entry = device.entries().find(({ problem }) => problem);
      if (!entry) return;
      expect(entry.problem.code).toBe('editConflict');
      const [field] = entry.problem.conflicts;
      const own = typed.find(({ text }) => text === entry.payload.fields?.[field]);
      own?.saw.push(entry.problem.task[field]);
      if (own && keep === 'theirs') own.isGivenUp = true;
      device.app.resolveConflict(entry, keep);
    }

    for (const { at, deed, value } of moves) {
      const device = devices[at];
      if (deed === 'online') await device.goOnline();
      else if (deed === 'offline') device.goOffline();
      else if (deed === 'settle') settle(device, value > 1 ? 'mine' : 'theirs');
      else if (FATES.includes(deed)) device.fates.push(deed);
      else if (EDITS.indexOf(deed) > 5) await answer(device, deed, value);
      else change(device, owners[at] === lena || EDITS.indexOf(deed) > 2 ? deed : 'status', value);
      await device.sent();
    }
    for (const device of devices) {
      do {
        await device.goOnline();
        settle(device, 'mine');
      } while (device.entries().length > 0);
      device.fates.length = 0;
      await device.goOnline();
    }

    const { can: _can, isMine: _isMine, ...final } = await lena.call(taskRoutes.get, { params: task });
    for (const device of devices)
      await waitFor(() => expect(device.shown(task)).toMatchObject(final), { interval: 5, timeout: 20_000 });
    const timeline = (await lena.call(taskRoutes.timeline, { params: task, query: ALL })).items.reverse();
    const changesOf = (wanted) => timeline.flatMap(({ changes }) => changes).filter(({ field }) => field === wanted);
    const textsOf = (wanted) => typed.filter(({ deed }) => deed === wanted);
    const sorted = (items, key) =>
      items
        .map((item) => item[key])
        .filter(Boolean)
        .sort();
    expect(sorted(timeline, 'body')).toEqual(sorted(textsOf('comment'), 'text'));
    expect(sorted(final.checklist, 'text')).toEqual(sorted([...task.checklist, ...textsOf('step')], 'text'));
    for (const field of ['title', 'description', 'status']) {
      const changes = changesOf(field);
      expect([...changes.map(({ from }) => from ?? ''), final[field]]).toEqual([
        task[field],
        ...changes.map(({ to }) => to),
      ]);
    }
    for (const field of ['title', 'description']) {
      const [texts, changes] = [textsOf(field), changesOf(field)];
      expect(new Set(sorted(changes, 'to')).size).toBe(changes.length);
      for (const { from, to } of changes) {
        const { device, saw } = texts.find(({ text }) => text === to);
        expect([
          ...saw,
          ...sorted(
            texts.filter((it) => it.device === device),
            'text',
          ),
        ]).toContain(from ?? '');
      }
      for (const device of devices) {
        const last = texts.findLast((it) => it.device === device);
        if (last) expect(sorted(changes, 'to').includes(last.text)).toBe(!last.isGivenUp);
      }
    }
    const [fridge, shelf] = ['Fridge', 'Shelf'].map((wanted) => final.checklist.find(({ text }) => text === wanted));
    const onRecord = changesOf('answer').flatMap(({ about, to }) => (about === 'Fridge' ? parseFloat(to) : []));
    expect([...onRecord].sort((a, b) => a - b)).toEqual(readings.map((_, at) => at + 1));
    const lastOfEachDevice = devices.map((device) => readings.lastIndexOf(device) + 1).filter(Boolean);
    expect(readings.length > 0 ? lastOfEachDevice : [null]).toContain(fridge.value);
    const kept = photos.filter(({ isRemoved }) => !isRemoved);
    expect(sorted(shelf.attachments, 'name')).toEqual(sorted(kept, 'name'));
    for (const device of devices) {
      const taken = kept.filter((photo) => photo.device === device).map(({ name }) => name);
      expect(shelf.attachments.map(({ name }) => name).filter((name) => taken.includes(name))).toEqual(taken);
    }
    await waitFor(() => expect(unsentOnDisk()).toEqual([]), { interval: 5, timeout: 20_000 });
    for (const { text, done } of final.checklist.filter(({ kind }) => kind === 'tick')) {
      expect(changesOf('tick').findLast(({ from, to }) => (from ?? to) === text)?.to === text).toBe(done);
    }
  }

  const property = fc.asyncProperty(fc.array(randomMove, { minLength: 30, maxLength: 45 }), run);
  await fc
    .assert(property, {
      seed: Number(process.env.SEED ?? 5),
      numRuns: Number(process.env.RUNS ?? 12),
      endOnFailure: true,
    })
    .finally(() => devices.forEach((device) => device.close()));
});
