import type { Described } from '@shift/domain/shopping/groups';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useLineWording } from './use-line-wording';

interface Props {
  line: Described<unknown>;
  amount: number;
  onPress: () => void;
}

export function AmountButton({ line: { name, item }, amount, onPress }: Props) {
  const t = useT();
  const label = useLineWording().amount(amount, item);
  return (
    <Button
      kind="outlined"
      size="small"
      label={label}
      accessibilityLabel={t('shopping.changeAmount', { name, amount: label })}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 84, maxWidth: 130, paddingHorizontal: SPACE.s },
});
