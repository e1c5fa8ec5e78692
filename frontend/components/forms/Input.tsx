import type { Ref } from 'react';
import { StyleSheet, View, type TextInput as NativeInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { RADIUS, SPACE, TOUCH_SIZE } from '@/constants/theme';
import { FieldNote } from './FieldNote';

/** Paper draws the outline this far down, to leave room for the label that sits on it. */
export const LABEL_OVERHANG = 6;

export interface InputProps extends Omit<TextInputProps, 'error' | 'label' | 'ref' | 'right' | 'theme'> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit after the value, such as `kg` or `€`. */
  suffix?: string;
  button?: IconButtonProps;
  inputRef?: Ref<NativeInput>;
}

/** An outlined input with its label and its error. Inside a form, use one of the fields. */
export function Input({ label, error, hint, suffix, button, inputRef, ...input }: InputProps) {
  return (
    <View>
      <TextInput
        ref={inputRef}
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        outlineStyle={styles.outline}
        contentStyle={[styles.content, button && styles.beforeButton, input.multiline && styles.lines]}
        right={suffix ? <TextInput.Affix text={suffix} accessibilityLabel="" /> : undefined}
        {...input}
      />
      {button && (
        <View style={styles.button}>
          <IconButton disabled={input.disabled} {...button} />
        </View>
      )}
      <FieldNote error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.s },
  content: { minWidth: 0 },
  beforeButton: { paddingRight: TOUCH_SIZE },
  lines: { minHeight: 88 },
  button: { position: 'absolute', right: SPACE.xs, top: LABEL_OVERHANG + 3, zIndex: 3 },
});
