import type { StaffFile } from '@shift/domain/api/members';
import { manages } from '@shift/domain/staff/authority';
import { useLocalSearchParams } from 'expo-router';
import { Screen } from '@/components/layouts/Screen';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Heading } from '@/components/ui/Heading';
import { Inline, Stack } from '@/components/ui/Stack';
import { Loaded } from '@/components/ui/States';
import { Tag } from '@/components/ui/Tag';
import { useT } from '@/hooks/i18n';
import { useStaffFile } from '@/hooks/members';
import { useMe } from '@/hooks/session';
import { AccessSection } from './AccessSection';
import { DetailsSections } from './DetailsSections';
import { StatusButton } from './StatusButton';
import { WageSection } from './WageSection';

export function StaffFileScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('staff.file')}>
      <Loaded query={useStaffFile(id)}>{(file) => <FileContent file={file} />}</Loaded>
    </Screen>
  );
}

function FileContent({ file }: { file: StaffFile }) {
  const t = useT();
  const isManaged = manages(useMe().member, file) && !file.anonymised;
  return (
    <>
      <Inline gap="l">
        <Avatar name={file.name} size={64} />
        <Stack gap="xs" grow>
          <Heading title={file.name} subtitle={t(`staff.roles.${file.role}`)} />
          {file.status !== 'active' && <Tag tone="warning" label={t(`staff.statuses.${file.status}`)} />}
        </Stack>
      </Inline>
      {file.anonymised && <Banner text={t('errors.account_deleted')} />}
      <WageSection file={file} />
      {isManaged && file.status === 'active' && <AccessSection member={file} />}
      {!file.anonymised && <DetailsSections file={file} />}
      {isManaged && <StatusButton member={file} />}
    </>
  );
}
