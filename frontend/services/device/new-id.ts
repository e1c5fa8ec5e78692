import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers withhold `randomUUID` from a page that is served over plain HTTP, as on a restaurant's own network.
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
