import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useLanguage, useT } from '@/hooks/i18n';
import { chooseLanguage } from '@/hooks/language';
import { ChoiceChip } from './ChoiceChip';

export function LanguageChip() {
  const t = useT();
  return (
    <ChoiceChip
      icon="translate"
      label={t('common.language')}
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={chooseLanguage}
    />
  );
}
