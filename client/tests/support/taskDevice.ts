import { taskRoutes } from '@muster/contract';
import { waitFor } from '@testing-library/react-native';

const until = (isSo) => waitFor(() => expect(isSo()).toBe(true), { interval: 5, timeout: 20_000 });

/** A copy of the app's services, with a store, a cache and a socket of its own. */
function loadServices(adapter) {
  let services;
  jest.isolateModules(() => {
    require('axios').defaults.adapter = adapter;
    require('@/services/tasks/live');
    services = Object.assign(
      { axios: require('axios'), QueryObserver: require('@tanstack/react-query').QueryObserver },
      ...[
        'services/api',
        'services/http/serverAddress',
        'services/files/heldFiles',
        'services/offline/cache',
        'services/offline/outbox',
        'services/realtime/socket',
        'services/session/session',
        'services/tasks/changes',
        'services/tasks/conflicts',
        'services/tasks/pending',
        'services/tasks/taskCache',
        'stores/connection',
      ].map((path) => require(`../../${path}`)),
    );
  });
  return services;
}

/**
 * One person's device, on a network that can fail. `fates` says what becomes of its next changes: `requestLost` and
 * `answerLost` also take it offline, and `doubled` delivers the request twice.
 */
export async function taskDevice(server, person) {
  const app = loadServices(overFailingNetwork);
  const entries = () => app.useOutbox.getState().entries;
  const fates = [];
  let disconnect;
  let unwatch;

  function goOffline() {
    disconnect?.();
    disconnect = undefined;
  }

  async function overFailingNetwork(config) {
    const deliver = app.axios.getAdapter('http');
    // A stream could not be delivered twice.
    if (config.data?.getBuffer) {
      config.headers.set(config.data.getHeaders(), true);
      config.data = config.data.getBuffer();
    }
    const fate = config.method === 'get' ? undefined : fates.shift();
    if (disconnect && !fate) return deliver(config);
    if (fate === 'doubled') return (await Promise.all([deliver(config), deliver(config)]))[1];
    if (fate === 'answerLost') await deliver(config).catch(() => {});
    goOffline();
    throw new app.axios.AxiosError('Lost', 'ERR_NETWORK', config);
  }

  app.chooseServer(server.url);
  await app.beginSession({ user: person, accessToken: person.accessToken });

  /** Resolves when all that can be sent has been, or the connection has gone. */
  const sent = () => until(() => !disconnect || entries().every(({ problem }) => problem));

  async function goOnline() {
    disconnect ??= app.connectSocket();
    await until(() => app.useConnection.getState().state === 'online');
    app.flushOutbox();
    await sent();
  }

  return {
    app,
    entries,
    fates,
    sent,
    goOnline,
    goOffline,
    /** Keeps a task fetched, as its screen does. */
    async open({ id }) {
      await goOnline();
      const input = { params: { id } };
      const query = { queryKey: app.keyOf(taskRoutes.get, input), queryFn: () => app.api(taskRoutes.get, input) };
      unwatch?.();
      unwatch = new app.QueryObserver(app.queryClient, query).subscribe(() => {});
      await until(() => app.cachedTask(id) !== undefined);
    },
    shown: ({ id }) => app.applyChanges(app.cachedTask(id), app.waitingChanges(entries()).get(id) ?? [], person),
    close() {
      goOffline();
      unwatch?.();
      app.endSession();
      app.queryClient.clear();
    },
  };
}
