import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useT } from '@/hooks/i18n';
import { useTheme } from '@/hooks/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'onChange'> {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function SearchBar({ icon = 'magnify', ...input }: Props) {
  const t = useT();
  const { colors } = useTheme();
  const [hasFocus, setFocus] = useState(false);
  return (
    <View
      onFocus={() => setFocus(true)}
      onBlur={() => setFocus(false)}
      style={[
        styles.bar,
        { backgroundColor: colors.tint, borderColor: hasFocus ? colors.primary : colors.tint },
      ]}
    >
      <Icon name={icon} />
      <TextInput
        aria-label={input.placeholder}
        autoCorrect={false}
        enterKeyHint="search"
        placeholderTextColor={colors.muted}
        style={[styles.input, { color: colors.text }]}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close" label={t('common.clear')} onPress={() => input.onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, fontFamily: FONTS.regular, fontSize: 16 },
});
