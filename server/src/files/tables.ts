export interface FileRow {
  id: string;
  /** Null once the file has been discarded and only waits for its bytes to be removed. */
  uploaderId: string | null;
  name: string;
  mime: string;
  size: number;
  holderType: string | null;
  holderId: string | null;
  createdAt: number;
  /** Set while no record holds the file. */
  sweepAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    files: FileRow;
    /** What each person uploaded on the last day on which they did. Days are counted from 1970, in UTC. */
    uploadTotals: { userId: string; day: number; bytes: number };
  }
}
