import { LANGUAGE_NAMES } from '@shift/domain/i18n/locales';
import { useState } from 'react';
import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useLanguage, useT } from '@/hooks/i18n';
import { chooseLanguage } from '@/hooks/language';
import { Chip } from './Chip';

export function LanguageChip() {
  const t = useT();
  const language = useLanguage();
  const [isOpen, setOpen] = useState(false);
  const label = t('common.language');
  return (
    <>
      <Chip
        icon="translate"
        trailingIcon="menu-down"
        label={LANGUAGE_NAMES[language]}
        accessibilityLabel={`${label}: ${LANGUAGE_NAMES[language]}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          label={label}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={chooseLanguage}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
