import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no source of randomness that `uuid` could find by itself.
export function newId(): string {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
