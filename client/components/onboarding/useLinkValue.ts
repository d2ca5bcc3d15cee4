import { useLocalSearchParams } from 'expo-router';

/** A value from the link's fragment, which no server or proxy sees, or else from its query. */
export function useLinkValue(name: string): string {
  const params = useLocalSearchParams<Record<string, string>>();
  return new URLSearchParams(params['#']).get(name) ?? String(params[name] ?? '');
}
