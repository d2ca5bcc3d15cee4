import { expect, test } from 'vitest';
import { Stage } from '../../src/calls/janus/stage';

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, n) => from + n);
const chosen = (stage) => stage.chosen().sort((a, b) => a - b);

function stageOf(size) {
  const stage = new Stage();
  range(1, size).forEach((feed) => stage.add(feed));
  return stage;
}

test('a speaker takes the place of someone silent, and keeps it afterwards', () => {
  const stage = stageOf(49);
  expect(chosen(stage)).toEqual(range(1, 9));
  stage.setSpeaking(40, true);
  expect(chosen(stage)).toEqual([...range(1, 8), 40]);
  stage.setSpeaking(40, false);
  stage.remove(1);
  expect(chosen(stage)).toEqual([...range(2, 9), 40]);
});

test('a tenth speaker waits until one of the nine stops', () => {
  const stage = stageOf(20);
  range(11, 20).forEach((feed) => stage.setSpeaking(feed, true));
  expect(chosen(stage)).toEqual(range(11, 19));
  stage.setSpeaking(11, false);
  expect(chosen(stage)).toEqual(range(12, 20));
});
