import { MAX_VIDEOS } from '@muster/contract';

/** Chooses the feeds that one person receives: those who speak, then those who spoke last, then the first to join. */
export class Stage {
  #turn = 0;
  /** `turn` is when the feed last began or stopped speaking, and 0 if it never has. */
  #feeds = new Map<number, { isSpeaking: boolean; turn: number }>();

  add(feed: number) {
    if (!this.has(feed)) this.#feeds.set(feed, { isSpeaking: false, turn: 0 });
  }

  has(feed: number) {
    return this.#feeds.has(feed);
  }

  remove(feed: number) {
    this.#feeds.delete(feed);
  }

  setSpeaking(feed: number, isSpeaking: boolean) {
    if (this.has(feed)) this.#feeds.set(feed, { isSpeaking, turn: ++this.#turn });
  }

  /** Among speakers the earliest keeps their place, so nobody is cut off in mid-sentence. */
  chosen(): number[] {
    return [...this.#feeds]
      .sort(([, a], [, b]) => +b.isSpeaking - +a.isSpeaking || (a.isSpeaking ? a.turn - b.turn : b.turn - a.turn))
      .slice(0, MAX_VIDEOS)
      .map(([feed]) => feed);
  }
}
