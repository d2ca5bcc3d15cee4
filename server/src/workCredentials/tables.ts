export interface WorkLinkRow {
  provider: 'ldap' | 'oidc';
  /** What gives `subject` its meaning: the issuer, or the name of the directory's id attribute. */
  authority: string;
  subject: string;
  userId: string;
  linkedAt: number;
}

declare module '../platform/database/store' {
  interface Tables {
    workLinks: WorkLinkRow;
  }
}
