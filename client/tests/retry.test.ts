import { platformRoutes } from '@muster/contract';
import { AxiosError } from 'axios';
import { request } from '@/services/http/request';

/** A fake axios adapter, for answers that a working server does not give. */
function answering(...outcomes) {
  return jest.fn(async (config) => {
    const outcome = outcomes.shift();
    if (outcome === 200) return { status: 200, data: { status: 'ok' }, headers: {}, config };
    const response = typeof outcome === 'number' ? { status: outcome, data: '<html>' } : undefined;
    throw new AxiosError('failed', String(outcome), config, null, response);
  });
}

test.each([
  [[502, 'ETIMEDOUT', 200], 3, 'ok'],
  [[500, 500, 500, 200], 3, 'serverFault'],
  [[404, 200], 1, 'refused'],
  [['ERR_NETWORK', 200], 1, 'noConnection'],
])('answers %j take %i tries and end as %s', async (outcomes, tries, ending) => {
  const adapter = answering(...outcomes);
  const result = await request(platformRoutes.health, {}, { adapter }).then(
    ({ status }) => status,
    ({ code }) => code,
  );
  expect([adapter.mock.calls.length, result]).toEqual([tries, ending]);
});
