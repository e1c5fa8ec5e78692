import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { ChoiceDialog, type ChoiceProps } from '@/components/modals/ChoiceDialog';
import type { IconName } from '@/components/ui/Icon';
import { LANGUAGE_OPTIONS } from '@/constants/languages';
import { useLanguage, useT } from '@/hooks/i18n';
import { chooseLanguage } from '@/hooks/language';
import { THEME_CHOICES, useThemeChoice } from '@/hooks/theme';

function ChoiceRow<Value>({ icon, ...choice }: ChoiceProps<Value> & { icon: IconName }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find(({ value }) => value === choice.value);
  return (
    <>
      <Row chevron icon={icon} title={choice.label} subtitle={chosen?.label} onPress={() => setOpen(true)} />
      {isOpen && <ChoiceDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AppearanceRows() {
  const t = useT();
  const language = useLanguage();
  const [theme, chooseTheme] = useThemeChoice();
  const themes = THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <Rows>
      <ChoiceRow
        icon="translate"
        label={t('common.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={chooseLanguage}
      />
      <ChoiceRow
        icon="theme-light-dark"
        label={t('settings.theme')}
        options={themes}
        value={theme}
        onChange={chooseTheme}
      />
    </Rows>
  );
}
