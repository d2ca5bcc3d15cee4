import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

test('every test that docs/security.md cites exists', () => {
  const citations = [...readFileSync('docs/security.md', 'utf8').matchAll(/`([\w/]+)` ("[^"]+"(?:, "[^"]+")*)/g)];
  expect(citations.length).toBeGreaterThan(20);
  const missing = citations.flatMap(([, file, names]) => {
    const source = readFileSync(`${file.includes('/') ? '' : 'server/tests/accounts/'}${file}.test.ts`, 'utf8');
    return JSON.parse(`[${names}]`).filter((name) => !new RegExp(`['"]${name}`).test(source));
  });
  expect(missing).toEqual([]);
});
