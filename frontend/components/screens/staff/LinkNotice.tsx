import { linkProblem } from '@shift/domain/staff/link-reach';
import { Banner } from '@/components/ui/Banner';
import { useServerConfig } from '@/hooks/config';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';

/** Says so when this server's links will not work on a colleague's phone. */
export function LinkNotice() {
  const t = useT();
  const { isDemo } = useMe().business;
  const address = useServerConfig().data?.publicUrl;
  if (isDemo) return <Banner text={t('invite.demo')} />;
  const problem = address && linkProblem(new URL(address));
  if (!problem) return null;
  return (
    <Banner
      tone="warning"
      title={t(`invite.problems.${problem}`)}
      text={t('invite.setPublicUrl', { address })}
    />
  );
}
