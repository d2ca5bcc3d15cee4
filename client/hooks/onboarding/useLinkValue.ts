import { useLocalSearchParams } from 'expo-router';

/** A value from the link's fragment, which no server or proxy sees, or else from its query. */
export function useLinkValue(name: string): string {
  const params = useLocalSearchParams<Record<string, string>>();
  // The router has decoded both once already. A fragment holds one value, and no value has spaces of its own.
  const value = new URLSearchParams(params['#']?.replaceAll('&', '%26')).get(name) ?? String(params[name] ?? '');
  return value.replaceAll(' ', '+');
}
