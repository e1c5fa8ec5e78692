import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/i18n';
import { goBack } from '@/services/navigation';

export function BackToWelcome() {
  const t = useT();
  return <Button kind="text" label={t('common.back')} onPress={() => goBack('/welcome')} />;
}
