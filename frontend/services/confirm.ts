import { Alert } from 'react-native';
import { t } from './i18n';

export interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

/** For what cannot be undone. Everything else happens at once and offers Undo. */
export function confirm({ title, text, confirmLabel, cancelLabel, danger }: Question): Promise<boolean> {
  return new Promise((resolve) =>
    Alert.alert(
      title,
      text,
      [
        { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style: danger ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  );
}
