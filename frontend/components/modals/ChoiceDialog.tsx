import { createMatcher, fold } from '@shift/domain/i18n/search';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Option } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SearchBar } from '@/components/ui/SearchBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { Dialog } from './Dialog';

const SEARCH_FROM = 12;

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** Picks one option and closes. A long list gets a search bar. */
export function ChoiceDialog<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const t = useT();
  const [query, setQuery] = useState('');
  const matches = createMatcher(query);

  function choose(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Dialog
      bare
      title={label}
      onClose={onClose}
      actions={[{ label: t('common.cancel'), kind: 'text', onPress: onClose }]}
    >
      {options.length >= SEARCH_FROM && (
        <View style={styles.padded}>
          <SearchBar value={query} onChangeText={setQuery} placeholder={t('common.search')} />
        </View>
      )}
      <FlatList
        data={query ? options.filter((option) => matches(fold(option.label))) : options}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text color="muted" style={styles.padded}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item }) => {
          const isChosen = item.value === value;
          return (
            <Touchable
              role="radio"
              aria-checked={isChosen}
              onPress={() => choose(item)}
              style={styles.option}
            >
              <Icon
                name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                color={isChosen ? 'primary' : 'muted'}
              />
              <Text variant={isChosen ? 'strong' : 'body'} style={styles.label}>
                {item.label}
              </Text>
              {item.icon && <Icon name={item.icon} />}
            </Touchable>
          );
        }}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: SPACE.xl, paddingVertical: SPACE.s },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: 48,
    paddingHorizontal: SPACE.xl,
  },
  label: { flex: 1 },
});
