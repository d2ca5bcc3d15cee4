import type { CatchUp, Cursors, StreamPosition } from './events';

interface HeldEvent extends StreamPosition {
  event: string;
  record: unknown;
}

/** Applies each stream's events once and in commit order, holding back any that arrive after a gap. */
export class StreamFollower {
  private held: HeldEvent[] = [];
  private paused = false;

  constructor(
    public cursors: Cursors,
    private readonly apply: (event: string, record: unknown) => void,
  ) {}

  get hasGap(): boolean {
    return this.held.length > 0;
  }

  receive(event: string, record: unknown, position: StreamPosition): void {
    this.held.push({ event, record, ...position });
    if (!this.paused) this.release();
  }

  /** Live events wait during a catch-up, whose answer could otherwise overwrite them with older records. */
  async catchUp(
    ask: (cursors: Cursors) => Promise<CatchUp>,
  ): Promise<Pick<CatchUp, 'reset' | 'refetchInMs'> & { lost: string[] }> {
    const heldBefore = new Set(this.held);
    this.paused = true;
    try {
      const answer = await ask(this.cursors);
      const lost = Object.keys(this.cursors).filter((stream) => !(stream in answer.cursors));
      this.cursors = answer.cursors;
      // The answer has no events for a stream that is reset, such as a new chat's, so those that came live are kept.
      const notReplayed = this.held
        .filter(({ stream, seq }) => answer.reset.includes(stream) && seq <= answer.cursors[stream]!)
        .sort((a, b) => a.seq - b.seq);
      this.held = this.held.filter((held) => !heldBefore.has(held));
      for (const { event, record } of [...notReplayed, ...answer.events]) this.apply(event, record);
      return { reset: answer.reset, refetchInMs: answer.refetchInMs, lost };
    } finally {
      this.paused = false;
      this.release();
    }
  }

  private release(): void {
    const waiting = this.held.sort((a, b) => a.seq - b.seq);
    this.held = [];
    for (const held of waiting) {
      const cursor = this.cursors[held.stream];
      if (cursor === undefined || held.seq > cursor + 1) this.held.push(held);
      else if (held.seq === cursor + 1) {
        this.cursors[held.stream] = held.seq;
        this.apply(held.event, held.record);
      }
    }
  }
}
