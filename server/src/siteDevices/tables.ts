export interface SiteDeviceRow {
  id: string;
  siteId: string;
  name: string;
  /** A device has a code until it enrols, and a token from then on. */
  codeHash: string | null;
  codeExpiresAt: number | null;
  tokenHash: string | null;
  enrolledAt: number | null;
  lastUsedAt: number | null;
  /** It takes no PIN before this. */
  waitUntil: number;
  reportedAt: number | null;
  createdBy: string;
  removedAt: number | null;
}

/** A sealed part that has arrived. The row also makes a second arrival do nothing. */
export interface LeftWorkRow {
  id: string;
  sessionId: string;
  partId: string;
  userId: string;
  /** A `refused` change and a `kept` item, such as a draft, wait for their author. */
  kind: 'file' | 'sent' | 'refused' | 'kept';
  subject: string | null;
  /** JSON: a file's attachment, or what the author gets back. Null once there is nothing to give back. */
  content: string | null;
  createdAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    siteDevices: SiteDeviceRow;
    leftWork: LeftWorkRow;
  }
}
