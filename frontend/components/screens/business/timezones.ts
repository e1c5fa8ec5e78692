import { getCalendars } from 'expo-localization';
import type { Option } from '@/components/ui/Chip';

const EUROPEAN_CITIES =
  'Amsterdam Athens Berlin Bratislava Brussels Bucharest Budapest Chisinau Copenhagen Dublin Helsinki Istanbul Lisbon Ljubljana London Luxembourg Madrid Malta Oslo Paris Prague Riga Rome Sofia Stockholm Tallinn Vienna Vilnius Warsaw Zagreb Zurich';

/** For Hermes, which cannot list the timezones that it knows. */
const EUROPEAN_ZONES = [
  ...EUROPEAN_CITIES.split(' ').map((city) => `Europe/${city}`),
  ...['Asia/Nicosia', 'Atlantic/Azores', 'Atlantic/Canary', 'Atlantic/Madeira'],
];

export const deviceTimezone = (): string => getCalendars()[0].timeZone ?? 'Europe/Berlin';

export function timezoneOptions(chosen: string): Option<string>[] {
  const known = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : EUROPEAN_ZONES;
  return [...new Set([chosen, deviceTimezone(), ...known])].map((value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
}
