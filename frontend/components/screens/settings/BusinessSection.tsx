import { router } from 'expo-router';
import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { Section } from '@/components/ui/Section';
import { useT } from '@/hooks/i18n';
import { useMe } from '@/hooks/session';
import { exportBusiness, useEditedBusiness } from '@/hooks/settings';
import { useAction } from '@/hooks/use-action';
import { CloseBusinessDialog } from './CloseBusinessDialog';
import { HandoverDialog } from './HandoverDialog';

export function BusinessSection() {
  const t = useT();
  const isOwner = useMe().member.role === 'owner';
  const { name, isDemo } = useEditedBusiness();
  const [dialog, setDialog] = useState<'handover' | 'close' | null>(null);
  const exporting = useAction(exportBusiness);
  const mayGiveUp = isOwner && !isDemo;

  return (
    <Section title={t('business.title')}>
      <Rows>
        <Row
          chevron
          icon="map-marker-radius-outline"
          title={t('settings.business')}
          subtitle={name}
          onPress={() => router.push('/settings/business')}
        />
        {isOwner && (
          <Row
            icon="folder-download-outline"
            title={t('settings.export')}
            subtitle={t(exporting.isPending ? 'common.loading' : 'settings.exportText')}
            onPress={() => exporting.run()}
          />
        )}
        {mayGiveUp && (
          <Row
            chevron
            icon="account-switch-outline"
            title={t('settings.handOver')}
            onPress={() => setDialog('handover')}
          />
        )}
        {mayGiveUp && (
          <Row
            chevron
            icon="store-remove-outline"
            iconColor="danger"
            title={t('settings.closeBusiness')}
            onPress={() => setDialog('close')}
          />
        )}
      </Rows>
      {dialog === 'handover' && <HandoverDialog onClose={() => setDialog(null)} />}
      {dialog === 'close' && <CloseBusinessDialog onClose={() => setDialog(null)} />}
    </Section>
  );
}
