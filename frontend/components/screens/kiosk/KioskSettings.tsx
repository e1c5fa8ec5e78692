import type { Kiosk } from '@shift/domain/api/kiosk';
import { useState } from 'react';
import { Row, Rows } from '@/components/lists/Row';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useFormat, useT } from '@/hooks/i18n';
import { useKiosks } from '@/hooks/kiosk';
import { useCan, useMe } from '@/hooks/session';
import { useAction } from '@/hooks/use-action';
import { api, deviceId } from '@/services/client';
import { confirm } from '@/services/confirm';
import { errorText } from '@/services/error-text';
import { EnableKioskDialog } from './EnableKioskDialog';
import { PinDialog } from './PinDialog';

/** Everyone's own PIN and, for those who manage time, the devices. */
export function KioskSettings() {
  const t = useT();
  const format = useFormat();
  const { hasPin } = useMe().member;
  const managesKiosks = useCan()('time');
  const kiosks = useKiosks({ enabled: managesKiosks });
  const [isSettingPin, setSettingPin] = useState(false);
  const [offeredDeviceId, offerDevice] = useState<string | null>(null);

  const enable = useAction(async () => offerDevice(await deviceId()));
  const remove = useAction(async ({ id, label }: Kiosk) => {
    const question = {
      title: t('kiosk.remove', { label }),
      text: t('kiosk.removeText'),
      confirmLabel: t('common.remove'),
      danger: true,
    };
    if (await confirm(question)) await api('DELETE /kiosks/:id', { params: { id } });
  });

  return (
    <Section title={t('kiosk.title')}>
      <Rows>
        <Row
          chevron
          icon="dialpad"
          title={t('kiosk.myPin')}
          subtitle={t(hasPin ? 'kiosk.pinIsSet' : 'kiosk.pinIsMissing')}
          onPress={() => setSettingPin(true)}
        />
        {managesKiosks && (
          <Row
            chevron
            icon="tablet-dashboard"
            title={t('kiosk.enable')}
            subtitle={t('kiosk.enableHint')}
            onPress={() => void enable.run()}
          />
        )}
        {kiosks.error && (
          <Row
            icon="refresh"
            title={t('common.retry')}
            subtitle={errorText(kiosks.error)}
            onPress={kiosks.refetch}
          />
        )}
        {kiosks.data?.map((kiosk) => (
          <Row
            key={kiosk.id}
            icon="tablet"
            iconColor="muted"
            title={kiosk.label}
            subtitle={t('kiosk.since', { date: format.date(kiosk.enabledAt) })}
            actions={
              <IconButton
                icon="delete-outline"
                label={t('kiosk.remove', { label: kiosk.label })}
                onPress={() => remove.run(kiosk)}
              />
            }
          />
        ))}
      </Rows>
      {isSettingPin && <PinDialog onClose={() => setSettingPin(false)} />}
      {offeredDeviceId ? (
        <EnableKioskDialog deviceId={offeredDeviceId} onClose={() => offerDevice(null)} />
      ) : null}
    </Section>
  );
}
