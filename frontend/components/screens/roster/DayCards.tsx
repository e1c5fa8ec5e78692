import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { VirtualCellsProps } from '@/components/lists/virtual-cells';
import { VirtualCells } from '@/components/lists/VirtualCells';
import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/theme';
import type { DayLine } from './day-lines';
import { useRosterTools } from './roster-context';
import { scrollerStyles } from './scroller-styles';

const USUAL_LINE_HEIGHT = 64;

interface Props extends Pick<
  VirtualCellsProps<DayLine>,
  'header' | 'startIndex' | 'resetKey' | 'keepsPlace'
> {
  lines: DayLine[];
  renderLine: (line: DayLine) => ReactNode;
}

/** A card for each day. They are drawn by the line, since one day can fill many screens. */
export function DayCards({ lines, renderLine, ...list }: Props) {
  const { colors } = useTheme();
  const { today } = useRosterTools();
  const lookOf = ({ isFirst, isLast, date }: DayLine) => [
    styles.line,
    isFirst && styles.first,
    isLast && styles.last,
    { backgroundColor: colors.surface, borderColor: date === today ? colors.primary : colors.surface },
  ];
  return (
    <VirtualCells
      {...list}
      cells={lines}
      renderCell={(line) => <View style={lookOf(line)}>{renderLine(line)}</View>}
      usualHeight={USUAL_LINE_HEIGHT}
      contentStyle={scrollerStyles.content}
    />
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: 4, borderLeftWidth: 2, borderRightWidth: 2 },
  first: { paddingTop: 4, borderTopWidth: 2, borderTopLeftRadius: RADIUS.m, borderTopRightRadius: RADIUS.m },
  last: {
    marginBottom: SPACE.s,
    paddingBottom: 4,
    borderBottomWidth: 2,
    borderBottomLeftRadius: RADIUS.m,
    borderBottomRightRadius: RADIUS.m,
  },
});
