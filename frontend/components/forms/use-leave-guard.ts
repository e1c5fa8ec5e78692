import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useBrowserBack } from '@/hooks/use-browser-back';
import { useUnloadWarning } from '@/hooks/use-unload-warning';
import { goBack } from '@/services/navigation';
import { askToDiscard } from './ask-to-discard';

/** Asks before a page is left with something typed, unless it is left because that is being saved. */
export function useLeaveGuard(hasUnsaved: boolean, isSaving?: () => boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (isSaving?.() || (await askToDiscard())) navigation.dispatch(data.action);
  });
  useBrowserBack(goBack, useIsFocused() && hasUnsaved);
  useUnloadWarning(hasUnsaved);
}
