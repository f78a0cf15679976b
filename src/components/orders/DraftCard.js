import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useProducts } from '../../contexts/AccountContext';
import { useDraftQueue } from '../../contexts/DraftQueueContext';
import { useDraftEntries } from '../../hooks/useDrafts';
import { COLORS } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { Caption } from '../basics/AppText';
import { Badge } from '../basics/Badge';
import { Button } from '../controls/Button';
import { LinkButton } from '../controls/LinkButton';
import { Sheet } from '../feedback/Sheet';
import { ErrorText } from '../forms/Field';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { RibbedProgressBar } from '../points/RibbedProgressBar';
import { OrderLinesRow } from './OrderRow';

function DiscardDraftButton({ draft }) {
  const { t } = useTranslation();
  const draftQueue = useDraftQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <LinkButton label={t('drafts.discard')} onPress={() => setIsConfirming(true)} />
      {isConfirming ? (
        <Sheet
          icon="trash-can-outline"
          tone="danger"
          title={t('drafts.discardTitle')}
          message={t(`drafts.discardMessage.${draft.kind}`)}
          onClose={() => setIsConfirming(false)}
        >
          <Button
            variant="danger"
            label={t('drafts.discardConfirm')}
            onPress={() => draftQueue.removeDraft(draft.id)}
          />
        </Sheet>
      ) : null}
    </>
  );
}

function DraftRecoveryButton({ draft, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftQueue = useDraftQueue();

  function editDraft() {
    if (draft.kind === 'pod') navigation.navigate('CapturePod', { order: draft.order, draft });
    else navigation.navigate('NewRequest', { draft });
  }

  if (status === 'failed') {
    return <Button isCompact label={t('common.retry')} onPress={draftQueue.retryDrafts} />;
  }
  // After `order_changed`, the server refuses an edited POD too.
  return status === 'refused' && draft.refusal.code !== 'order_changed' ? (
    <Button isCompact label={t('common.edit')} onPress={editDraft} />
  ) : null;
}

/** @param {{entry: import('../../drafts/DraftQueue').DraftEntry}} props */
export function DraftCard({ entry: { draft, status, progress } }) {
  const { t } = useTranslation();
  const products = useProducts();
  const isPod = draft.kind === 'pod';
  const rowProps = isPod
    ? {
        lines: draft.order.lines,
        title: t('drafts.podTitle', { orderNumber: draft.order.orderNumber }),
      }
    : {
        lines: draft.request.lines.map((line) => ({
          ...line,
          productLine: products.find(({ id }) => id === line.productId).line,
        })),
      };

  return (
    <Card style={styles.card}>
      <OrderLinesRow
        {...rowProps}
        subtitle={(draft.order ?? draft.request).address}
        trailing={status === 'sending' ? null : <DiscardDraftButton draft={draft} />}
      />
      <Row>
        <Caption style={styles.status}>{t(`drafts.status.${status}`)}</Caption>
        <Badge icon="cloud-upload-outline" label={t('drafts.badge')} />
      </Row>
      {isPod && status === 'sending' ? (
        <RibbedProgressBar fraction={progress} label={t('drafts.uploadProgress')} />
      ) : null}
      {status === 'refused' ? <ErrorText message={getErrorMessage(draft.refusal)} /> : null}
      <DraftRecoveryButton draft={draft} status={status} />
    </Card>
  );
}

/** A card for each of the user's unsent drafts. */
export function DraftCards() {
  return useDraftEntries().map((entry) => <DraftCard key={entry.draft.id} entry={entry} />);
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.textMuted },
  status: { flex: 1 },
});
