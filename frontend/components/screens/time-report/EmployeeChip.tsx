import { useEmployeeOptions } from '@/components/screens/time-entries/use-employee-options';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useT } from '@/hooks/i18n';

interface Props {
  /** Undefined for everyone. */
  memberId: string | undefined;
  onChange: (memberId: string | undefined) => void;
}

export function EmployeeChip({ memberId, onChange }: Props) {
  const t = useT();
  const options = [{ value: undefined, label: t('timeReport.allStaff') }, ...useEmployeeOptions()];
  return (
    <ChoiceChip
      label={t('time.employee')}
      options={options}
      value={memberId}
      onChange={onChange}
      selected={memberId !== undefined}
    />
  );
}
