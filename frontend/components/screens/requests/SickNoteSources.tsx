import { LIMITS } from '@shift/domain/limits';
import { SICK_NOTE_TYPES } from '@shift/domain/roster/request';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldNote } from '@/components/forms/FieldNote';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Stack';
import { useT } from '@/hooks/i18n';
import { useIsOnline } from '@/hooks/sync';
import type { TextKey } from '@/services/i18n';
import { pickDocument, pickPhoto, type PickedFile } from '@/services/pick-file';

const SOURCES = [
  { name: 'camera', icon: 'camera-outline', pick: () => pickPhoto('camera') },
  { name: 'library', icon: 'image-outline', pick: () => pickPhoto('library') },
  { name: 'file', icon: 'file-outline', pick: () => pickDocument(SICK_NOTE_TYPES) },
] as const;

function problemWith({ mimeType, size = 0 }: PickedFile): TextKey | undefined {
  if (!SICK_NOTE_TYPES.includes(mimeType)) return 'errors.sick_note_type';
  return size > LIMITS.uploadBytes ? 'errors.too_large' : undefined;
}

/** The ways to pick a sick note. A file of the wrong type or size is refused before it is sent. */
export function SickNoteSources({ onPick }: { onPick: (file: PickedFile) => unknown }) {
  const t = useT();
  const isOnline = useIsOnline();
  const [problem, setProblem] = useState<TextKey>();

  function take(file: PickedFile | null): void {
    if (!file) return;
    const found = problemWith(file);
    setProblem(found);
    if (!found) onPick(file);
  }

  return (
    <View>
      <Inline wrap>
        {SOURCES.map(({ name, icon, pick }) => (
          <Button
            key={name}
            kind="outlined"
            size="small"
            icon={icon}
            label={t(`requests.note.source.${name}`)}
            disabled={!isOnline}
            onPress={() => pick().then(take)}
          />
        ))}
      </Inline>
      <FieldNote
        error={problem && t(problem)}
        hint={t(isOnline ? 'requests.note.hint' : 'requests.note.offline')}
      />
    </View>
  );
}
