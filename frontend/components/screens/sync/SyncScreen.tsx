import { Screen } from '@/components/layouts/Screen';
import { List } from '@/components/lists/List';
import { Row } from '@/components/lists/Row';
import { IconButton } from '@/components/ui/IconButton';
import { EmptyState, LoadingState } from '@/components/ui/States';
import { useFormat, useT } from '@/hooks/i18n';
import { useIsQueueRead, useRefusedEdits, useWaitingEdits } from '@/hooks/sync';
import { ApiError } from '@/services/api/api-error';
import { client } from '@/services/client';
import { errorText } from '@/services/error-text';
import type { Edit } from '@/services/outbox/edit';

function EditRow({ edit: { id, label, madeAt, progress } }: { edit: Edit }) {
  const t = useT();
  const format = useFormat();
  const discard = (
    <IconButton icon="trash-can-outline" label={t('common.discard')} onPress={() => client.dismiss(id)} />
  );
  switch (progress.state) {
    case 'refused':
      return (
        <Row
          icon="alert-circle-outline"
          iconColor="danger"
          title={label}
          subtitle={errorText(new ApiError(progress.failure))}
          actions={
            <>
              <IconButton icon="refresh" label={t('common.retry')} onPress={() => client.retryRefused(id)} />
              {discard}
            </>
          }
        />
      );
    case 'saved':
      return (
        <Row
          icon="account-multiple-outline"
          iconColor="danger"
          title={label}
          subtitle={t('sync.overruled')}
          actions={discard}
        />
      );
    default:
      return <Row icon="cloud-upload-outline" title={label} subtitle={format.dateTime(madeAt)} />;
  }
}

/** The edits that the server does not have: they wait for a signal, were refused, or lost to a later one. */
export function SyncScreen() {
  const t = useT();
  const isRead = useIsQueueRead();
  const refused = useRefusedEdits();
  const waiting = useWaitingEdits();
  return (
    <Screen title={t('sync.title')} scroll={false}>
      <List
        sections={[
          { key: 'refused', title: t('sync.refused'), items: refused },
          {
            key: 'waiting',
            title: t('sync.waiting'),
            items: waiting,
            action: { label: t('sync.sendNow'), onPress: client.reconnect },
          },
        ]}
        keyOf={(edit) => edit.id}
        renderItem={(edit) => <EditRow edit={edit} />}
        empty={
          isRead ? (
            <EmptyState icon="cloud-check-outline" title={t('sync.allSaved')} text={t('sync.allSavedText')} />
          ) : (
            <LoadingState />
          )
        }
      />
    </Screen>
  );
}
