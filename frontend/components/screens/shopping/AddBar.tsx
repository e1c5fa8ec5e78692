import type { Item } from '@shift/domain/api/items';
import { amountToList } from '@shift/domain/inventory/reorder';
import { findByName, searchItems } from '@shift/domain/inventory/search';
import { LIMITS } from '@shift/domain/limits';
import { memo, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { present } from '@/components/ui/optional';
import { SearchBar } from '@/components/ui/SearchBar';
import { Pill, Tag } from '@/components/ui/Tag';
import { SPACE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { addItemToList, addNoteToList } from '@/hooks/shopping';
import { useLineWording } from './use-line-wording';

/** Few enough that the offer to add a note stays in reach. */
const MAX_MATCHES = 8;
const NOTE = 'note';

interface Props {
  query: string;
  onChange: (query: string) => void;
  items: readonly Item[];
}

const amountToAdd = (item: Item): number => (item.onShoppingList ? (item.packSize ?? 1) : amountToList(item));

/** The field for adding, and under it what the typed text could mean. */
export const AddBar = memo(function AddBar({ query, onChange, items }: Props) {
  const t = useT();
  const wording = useLineWording();
  const input = useRef<TextInput>(null);
  const text = query.trim();
  const matches = text ? searchItems(items, text) : [];
  const surest = text
    ? (findByName(matches, text) ?? (matches.length === 1 ? matches[0] : undefined))
    : undefined;
  const beginning = matches.filter(({ name }) => name.toLowerCase().startsWith(text.toLowerCase()));
  const offers = [...new Set(present([surest, ...beginning, ...matches]))].slice(0, MAX_MATCHES);

  function add(choice: Item | typeof NOTE): void {
    if (choice === NOTE) addNoteToList(text);
    else addItemToList(choice, amountToAdd(choice));
    onChange('');
    input.current?.focus();
  }

  function addIfClear(): void {
    if (surest) add(surest);
    else if (text && matches.length === 0) add(NOTE);
  }

  return (
    <>
      <View style={styles.bar}>
        <SearchBar
          icon="plus"
          placeholder={t('shopping.addPlaceholder')}
          value={query}
          ref={input}
          onChangeText={onChange}
          onSubmitEditing={addIfClear}
          blurOnSubmit={false}
          enterKeyHint="done"
          maxLength={LIMITS.nameLength}
        />
      </View>
      {text !== '' && (
        <List<Item | typeof NOTE>
          items={[...offers, NOTE]}
          keyOf={(choice) => (choice === NOTE ? NOTE : choice.id)}
          renderItem={(choice) =>
            choice === NOTE ? (
              <Row
                icon="note-plus-outline"
                title={t('shopping.addNote', { text })}
                onPress={() => add(NOTE)}
              />
            ) : (
              <Row
                icon="plus"
                title={choice.name}
                tag={choice.onShoppingList && <Tag tone="info" label={t('shopping.listed')} />}
                subtitle={wording.stock(choice)}
                right={<Pill label={wording.amount(amountToAdd(choice), choice)} />}
                onPress={() => add(choice)}
              />
            )
          }
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.xs },
});
