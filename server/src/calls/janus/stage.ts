import { MAX_VIDEOS } from '@muster/contract';

/** Chooses the feeds that one person receives: those who speak, then those who spoke last, then the first to join. */
export class Stage {
  #changes = 0;
  /** `lastChange` numbers the moment at which the feed last began or stopped speaking, and is 0 if it never has. */
  #feeds = new Map<number, { isSpeaking: boolean; lastChange: number }>();

  add(feed: number) {
    if (!this.has(feed)) this.#feeds.set(feed, { isSpeaking: false, lastChange: 0 });
  }

  has(feed: number) {
    return this.#feeds.has(feed);
  }

  remove(feed: number) {
    this.#feeds.delete(feed);
  }

  setSpeaking(feed: number, isSpeaking: boolean) {
    if (this.has(feed)) this.#feeds.set(feed, { isSpeaking, lastChange: ++this.#changes });
  }

  /** Among speakers the earliest keeps their place, so nobody is cut off in mid-sentence. */
  chosen(): number[] {
    return [...this.#feeds]
      .sort(
        ([, a], [, b]) =>
          +b.isSpeaking - +a.isSpeaking || (a.isSpeaking ? a.lastChange - b.lastChange : b.lastChange - a.lastChange),
      )
      .slice(0, MAX_VIDEOS)
      .map(([feed]) => feed);
  }
}
