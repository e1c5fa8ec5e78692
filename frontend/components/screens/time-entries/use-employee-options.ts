import { createCollator } from '@shift/domain/i18n/search';
import { useMemo } from 'react';
import { optionOf, type Option } from '@/components/ui/Chip';
import { useLanguage } from '@/hooks/i18n';
import { useMembers } from '@/hooks/members';

/** By name. Former staff come last: they may still be owed their final month. */
export function useEmployeeOptions(): Option<string>[] {
  const { data } = useMembers();
  const language = useLanguage();
  return useMemo(() => {
    const compare = createCollator(language);
    const byName = [...(data ?? [])].sort((a, b) => compare(a.name, b.name));
    return ['active', 'inactive']
      .flatMap((status) => byName.filter((member) => member.status === status))
      .map(optionOf);
  }, [data, language]);
}
