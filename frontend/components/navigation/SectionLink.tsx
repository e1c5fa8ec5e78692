import { memo } from 'react';
import { Badge } from '@/components/ui/Badge';
import { useT } from '@/hooks/i18n';
import { DrawerLink } from './DrawerLink';
import type { Section } from './sections';

interface Props {
  section: Section;
  isActive: boolean;
  count: number | undefined;
  onOpen: (path: Section['path']) => void;
}

export const SectionLink = memo(function SectionLink({ section, isActive, count, onOpen }: Props) {
  return (
    <DrawerLink
      label={useT()(section.label)}
      icon={section.icon}
      isActive={isActive}
      right={<Badge count={count} />}
      onPress={() => onOpen(section.path)}
    />
  );
});
