const waiting = new Map<string, { dueAt: number; timer: ReturnType<typeof setTimeout> }>();

/** Runs work after a wait, unless work of the same name is due sooner. So a burst of changes costs one request. */
export function runWithin(waitMs: number, name: string, work: () => void): void {
  const dueAt = performance.now() + waitMs;
  const earlier = waiting.get(name);
  if (earlier && earlier.dueAt <= dueAt) return;
  clearTimeout(earlier?.timer);
  const timer = setTimeout(() => {
    waiting.delete(name);
    work();
  }, waitMs);
  waiting.set(name, { dueAt, timer });
}
