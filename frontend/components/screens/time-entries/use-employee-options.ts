import { byName } from '@shift/domain/i18n/search';
import { useMemo } from 'react';
import { optionOf, type Option } from '@/components/ui/Chip';
import { useLanguage } from '@/hooks/i18n';
import { useMembers } from '@/hooks/members';

/** By name. Former staff come last: they may still be owed their final month. */
export function useEmployeeOptions(): Option<string>[] {
  const { data } = useMembers();
  const language = useLanguage();
  return useMemo(() => {
    const sorted = [...(data ?? [])].sort(byName(language));
    return ['active', 'inactive']
      .flatMap((status) => sorted.filter((member) => member.status === status))
      .map(optionOf);
  }, [data, language]);
}
