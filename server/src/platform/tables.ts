declare module './database/store' {
  interface Tables {
    settings: { name: string; value: string };
    streams: { id: string; seq: number };
    changes: { stream: string; slot: number; seq: number; event: string; recordId: string };
    accessChanges: { id: string; origin: string; createdAt: number; rooms: string };
    jobs: { kind: string; key: string; lane: string; runAt: number; payload: string; attempts: number };
  }
}

export {};
