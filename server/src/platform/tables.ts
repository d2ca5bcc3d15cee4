declare module './database/store' {
  interface Tables {
    settings: { name: string; value: string };
    streams: { id: string; seq: number };
    changes: { stream: string; slot: number; seq: number; event: string; recordId: string };
    accessChanges: { id: string; origin: string; createdAt: number; rooms: string };
    jobs: {
      kind: string;
      key: string;
      queue: string;
      runAt: number;
      /** After this it is no longer run, but listed as failed. */
      expiresAt: number | null;
      payload: string;
      /** New with every change of the row, so that only one process can claim a run. */
      version: string;
      /** Failures since the last success. */
      attempts: number;
      lastError: string | null;
      /** The person whom the work is for. */
      subjectId: string | null;
      /** Where a batch job goes on, and how many of its items are done. */
      cursor: string;
      done: number;
      total: number | null;
    };
    /** The last day's attempts to hand a mail to the relay, by which mail is paced. */
    mailAttempts: { id: string; state: 'sending' | 'sent' | 'failed'; startedAt: number };
    /** What a list job has yet to do. `remaining` counts the batches after this one. */
    jobBatches: { kind: string; key: string; position: number; remaining: number; items: string };
  }
}

export {};
