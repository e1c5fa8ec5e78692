import { listeningUrl, type Settings } from '../settings';

/** What the server prints once it is ready: where it is, and what is still to be set up. */
export function greeting(settings: Settings, accessCode: string | undefined): string {
  const { DATABASE_URL, DATA_DIR, BACKUPS_KEPT, PUBLIC_URL, WEATHER_URL } = settings;
  const url = listeningUrl(settings);
  const notes = {
    'Access code': accessCode && `${accessCode} (register, then create your business with it)`,
    'Public address': PUBLIC_URL !== url && PUBLIC_URL,
    Data: DATABASE_URL
      ? 'PostgreSQL, which you back up yourself'
      : `${DATA_DIR} (${BACKUPS_KEPT > 0 ? 'backed up there every night' : 'no backups'})`,
    Phones:
      !PUBLIC_URL.startsWith('https:') && 'need an https:// PUBLIC_URL to clock in; see docs/deployment.md',
    Weather: !WEATHER_URL && 'off; set WEATHER_URL to an Open-Meteo server to turn it on',
  };
  const lines = Object.entries(notes).flatMap(([topic, note]) => (note ? `  ${topic}: ${note}` : []));
  return ['', `Restaurant Shift Planning is running at ${url}`, '', ...lines, ''].join('\n');
}
