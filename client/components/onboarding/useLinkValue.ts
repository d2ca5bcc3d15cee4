import { useLocalSearchParams } from 'expo-router';

/** A value from the link's fragment, which no server or proxy sees, or else from its query. */
export function useLinkValue(name: string): string {
  const params = useLocalSearchParams<Record<string, string>>();
  const value = new URLSearchParams(params['#']).get(name) ?? String(params[name] ?? '');
  // The router has decoded it once already, which turns the + of an address into a space. No value has spaces of its own.
  return value.replaceAll(' ', '+');
}
