import { weekOf, type LocalDate } from '@shift/domain/calendar';
import { ROSTER_VIEWS, turnPage } from '@shift/domain/roster/period';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Inline } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/theme';
import { useFormat, useT } from '@/hooks/i18n';
import { useHasColumns } from '@/hooks/layout';
import { useToday } from '@/hooks/now';
import type { RosterPage } from './roster-context';

interface Props {
  page: RosterPage;
  onChange: (page: RosterPage) => void;
  onCopy?: () => void;
}

export function RosterToolbar({ page, onChange, onCopy }: Props) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const CopyButton = useHasColumns() ? Chip : IconButton;
  const { view, date, onlyMine } = page;
  const goTo = (day: LocalDate): void => onChange({ ...page, date: day });

  return (
    <View style={styles.toolbar}>
      <Inline gap="none" style={styles.period}>
        <IconButton
          icon="chevron-left"
          label={t(`roster.previous.${view}`)}
          onPress={() => goTo(turnPage(view, date, -1))}
        />
        <IconButton
          icon="chevron-right"
          label={t(`roster.next.${view}`)}
          onPress={() => goTo(turnPage(view, date, 1))}
        />
        <Text
          role="heading"
          aria-level={2}
          aria-live="polite"
          variant="strong"
          color="primary"
          style={styles.title}
        >
          {view === 'week' ? format.dateRange(weekOf(date)) : format.month(date)}
        </Text>
        <Button kind="text" size="small" label={t('common.today')} onPress={() => goTo(today)} />
      </Inline>
      <Inline justify="space-between" style={styles.choices}>
        <View style={styles.chips}>
          <ChipRow>
            {ROSTER_VIEWS.map((choice) => (
              <Chip
                key={choice}
                role="radio"
                label={t(`roster.view.${choice}`)}
                selected={choice === view}
                onPress={() => onChange({ ...page, view: choice })}
              />
            ))}
            <Chip
              role="checkbox"
              icon="account-outline"
              label={t('roster.onlyMine')}
              selected={onlyMine}
              onPress={() => onChange({ ...page, onlyMine: !onlyMine })}
            />
          </ChipRow>
        </View>
        {onCopy && <CopyButton icon="content-copy" label={t('roster.copy.title')} onPress={onCopy} />}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.l,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
  },
  period: { flexGrow: 1, flexBasis: 300, maxWidth: 380, marginHorizontal: -SPACE.s },
  title: { flex: 1, paddingLeft: SPACE.xs },
  choices: { flexGrow: 1, maxWidth: '100%' },
  chips: { flexShrink: 1 },
});
