import { useState } from 'react';
import { ChoiceDialog, type ChoiceProps } from '@/components/modals/ChoiceDialog';
import { Chip } from './Chip';
import type { IconName } from './Icon';

/** A chip that shows what is chosen, and opens the choice. */
export function ChoiceChip<Value>({
  icon,
  selected,
  ...choice
}: ChoiceProps<Value> & { icon?: IconName; selected?: boolean }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value)?.label ?? '';
  return (
    <>
      <Chip
        icon={icon}
        selected={selected}
        trailingIcon="menu-down"
        label={chosen}
        accessibilityLabel={`${choice.label}: ${chosen}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ChoiceDialog {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
