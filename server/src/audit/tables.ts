interface AuditRow {
  id: string;
  createdAt: number;
  action: string;
  /** The action's first part. */
  area: string;
  /** A person or an API token. Null for the command line, timed work and failed sign-ins. */
  actorId: string | null;
  /** The token's name at the time, which outlasts the token. */
  tokenName: string | null;
  subjectId: string | null;
  details: string;
}

declare module '../platform/database/store' {
  interface Tables {
    auditEvents: AuditRow;
  }
}

export {};
