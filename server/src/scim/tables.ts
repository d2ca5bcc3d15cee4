/** What an identity provider has said about a person. */
export interface ScimUserRow {
  userId: string;
  /** Its `userName` in lower case. Null once it has deleted the person, or a leaver's address was changed here. */
  providerName: string | null;
  externalId: string | null;
  /** The JSON that it sent, so that it reads back attributes which Muster has no use for. */
  attributes: string;
  updatedAt: number;
  deletedAt: number | null;
}

declare module '../platform/database/store' {
  interface Tables {
    scimUsers: ScimUserRow;
  }
}
