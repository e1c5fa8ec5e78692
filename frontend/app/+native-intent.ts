import { getLinkingURL } from 'expo-linking';

/** On Android the router waits only 150 ms for the link that started the app, which a slow phone can miss. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  return (initial && getLinkingURL()) || path;
}
