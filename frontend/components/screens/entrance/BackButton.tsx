import type { Href } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useT } from '@/hooks/i18n';
import { goBack } from '@/services/navigation';

export function BackButton({ fallback = '/welcome' }: { fallback?: Href }) {
  const t = useT();
  return <Button kind="text" label={t('common.back')} onPress={() => goBack(fallback)} />;
}
