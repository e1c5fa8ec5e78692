import type { StaffRequest } from '@shift/domain/api/requests';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { attachSickNote, openSickNote } from '@/hooks/requests';
import { useAction } from '@/hooks/use-action';
import type { PickedFile } from '@/services/pick-file';
import { toast } from '@/services/toast';
import { SickNoteSources } from './SickNoteSources';

/** Opens, adds or replaces the note of a sickness that is already reported. */
export function SickNoteButtons({ request: { id, attachmentPath } }: { request: StaffRequest }) {
  const t = useT();
  const [isPicking, setPicking] = useState(false);
  const opening = useAction(() => openSickNote(id));
  const attaching = useAction(async (file: PickedFile) => {
    await attachSickNote(id, file);
    setPicking(false);
    toast.show(t('requests.note.added'));
  });

  return (
    <>
      <Inline wrap>
        {attachmentPath !== null && (
          <Button
            kind="tonal"
            size="small"
            icon="file-document-outline"
            label={t('requests.note.open')}
            loading={opening.isPending}
            onPress={opening.run}
          />
        )}
        <Button
          kind="text"
          size="small"
          icon="paperclip"
          label={t(attachmentPath ? 'requests.note.replace' : 'requests.note.add')}
          loading={attaching.isPending}
          onPress={() => setPicking(!isPicking)}
        />
      </Inline>
      {isPicking && <SickNoteSources onPick={attaching.run} />}
    </>
  );
}
