import { defineConfig } from 'vitest/config';

const SERVER_TESTS = 'server/tests/**/*.test.ts';
/** These need programs other than Node, which `.ci/run` installs. */
const SERVICE_TESTS = 'server/tests/**/*.service.test.ts';
const patient = {
  testTimeout: 60_000,
  hookTimeout: 60_000,
  experimental: { fsModuleCache: true },
  expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 20 } },
};
// Loading the server takes longer than most files' tests, so a worker keeps it between files.
const onServer = { ...patient, isolate: false, unstubEnvs: true };
const postgres = { globalSetup: 'server/tests/support/postgres.ts' };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...onServer,
          name: 'unit',
          include: ['contract/tests/**/*.test.ts', SERVER_TESTS],
          exclude: [SERVICE_TESTS],
        },
      },
      { test: { ...onServer, ...postgres, name: 'postgres', include: [SERVER_TESTS], exclude: [SERVICE_TESTS] } },
      { test: { ...patient, ...postgres, name: 'services', include: [SERVICE_TESTS] } },
      // Real media and a busy machine can outlast a wait. The report marks a journey that needed its second try.
      {
        test: {
          ...patient,
          name: 'browser',
          // Each look searches the page, which takes CPU time from the app that is being waited for.
          expect: { ...patient.expect, poll: { timeout: 10_000, interval: 100 } },
          retry: process.env.CI ? 1 : 0,
          include: ['e2e/**/*.test.ts'],
          testTimeout: 150_000,
        },
      },
    ],
  },
});
