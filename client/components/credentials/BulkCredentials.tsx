export function BulkCredentials(_props: { userIds: string[]; onClose(): void }) {
  return null;
}
