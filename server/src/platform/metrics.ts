const BUCKETS = [0.001, 0.005, 0.025, 0.1, 0.5, 2.5];

export type Metrics = Awaited<ReturnType<typeof createMetrics>>;

export async function createMetrics() {
  const { collectDefaultMetrics, Gauge, Histogram, Registry } = await import('prom-client');
  const register = new Registry();
  const registers = [register];
  collectDefaultMetrics({ register });
  const duration = (name: string, help: string, labelNames: string[]) =>
    new Histogram({ name, help, labelNames, buckets: BUCKETS, registers });
  const gauge = (name: string, help: string, read: () => number | Promise<number>) =>
    new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });

  const requests = duration('muster_request_seconds', 'Time to answer an HTTP request', ['method', 'route', 'status']);
  const events = duration('muster_event_seconds', 'Time to answer a socket event', ['event']);

  return {
    contentType: register.contentType,
    render: () => register.metrics(),
    recordRequest: (labels: { method: string; route: string; status: number }, ms: number) =>
      requests.observe(labels, ms / 1000),
    timeEvent: (event: string) => events.startTimer({ event }),
    countSocketsWith: (count: () => number) => void gauge('muster_sockets', 'Connected sockets', count),
    watchTimedWorkWith: (delayMs: () => Promise<number>) =>
      void gauge(
        'muster_timed_work_delay_seconds',
        'How long the oldest due job has waited',
        async () => (await delayMs()) / 1000,
      ),
  };
}
