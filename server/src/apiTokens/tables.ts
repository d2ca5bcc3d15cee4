export interface ApiTokenRow {
  id: string;
  name: string;
  secretHash: string;
  /** JSON lists. */
  scopes: string;
  groupIds: string;
  createdBy: string;
  createdAt: number;
  expiresAt: number;
  lastUsedAt: number | null;
  revokedAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    apiTokens: ApiTokenRow;
  }
}
