import { signOut } from '@/services/client';
import { confirm } from '@/services/confirm';
import { t } from '@/services/i18n';
import { countUnsavedEdits } from './sync';

/** Asks first if signing out would lose edits. */
export async function signOutWithCare(): Promise<void> {
  const count = await countUnsavedEdits();
  const isWanted =
    count === 0 ||
    (await confirm({
      title: t('sync.unsentCount', { count }),
      text: t('sync.signOutLoses'),
      confirmLabel: t('sync.signOutAnyway'),
      danger: true,
    }));
  if (isWanted) await signOut();
}
