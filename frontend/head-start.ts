// Asks for what the first page waits for, so that it arrives while the router is busy starting.
import { loadLaterPages } from '@/components/layouts/later-page';
import { loadLook } from '@/hooks/start-up';
import { client } from '@/services/client';

async function loadOwnPages(): Promise<void> {
  await client.restoreSession();
  if (client.session.getState().status !== 'signedOut') await loadLaterPages();
}

void loadLook();
// A page asks again, and says so if it cannot be loaded.
loadOwnPages().catch(() => undefined);
