// Asks for what the first page waits for, so that it arrives while the router is busy starting.
import { loadLaterPages } from '@/components/layouts/later-page';
import { loadLook } from '@/hooks/start-up';
import { client } from '@/services/client';

async function loadOwnPages(): Promise<void> {
  await client.restoreSession();
  if (client.session.getState().status !== 'signedOut') await loadLaterPages();
}

// `RootLayout` asks again, and deals with a failure.
void Promise.allSettled([loadLook(), loadOwnPages()]);
