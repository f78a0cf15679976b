import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OrderLinesRow } from './OrderRow';
import { useProducts } from '../../contexts/AccountContext';
import { useDraftQueue } from '../../contexts/DraftQueueContext';
import { useDraftEntries } from '../../hooks/useDrafts';
import { COLORS } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { Badge } from '../basics/Badge';
import { Button } from '../controls/Button';
import { Sheet } from '../feedback/Sheet';
import { ErrorText } from '../forms/Field';
import { Card } from '../layout/Card';
import { Row } from '../layout/Row';
import { RibbedProgressBar } from '../points/RibbedProgressBar';

function DiscardDraftButton({ draft }) {
  const { t } = useTranslation();
  const draftQueue = useDraftQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        isCompact
        label={t('drafts.discard')}
        style={styles.action}
        onPress={() => setIsConfirming(true)}
      />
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

function DraftActions({ draft, status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draftQueue = useDraftQueue();

  function editDraft() {
    if (draft.kind === 'pod') navigation.navigate('CapturePod', { order: draft.order, draft });
    else navigation.navigate('NewRequest', { draft });
  }

  return (
    <Row>
      <DiscardDraftButton draft={draft} />
      {status === 'failed' ? (
        <Button
          isCompact
          label={t('common.retry')}
          style={styles.action}
          onPress={draftQueue.retryDrafts}
        />
      ) : null}
      {status === 'refused' ? (
        <Button isCompact label={t('common.edit')} style={styles.action} onPress={editDraft} />
      ) : null}
    </Row>
  );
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
        subtitle={t(`drafts.status.${status}`)}
        maxSubtitleLines={0}
        trailing={<Badge icon="cloud-upload-outline" label={t('drafts.badge')} />}
      />
      {isPod && status === 'sending' ? (
        <RibbedProgressBar fraction={progress} label={t('drafts.uploadProgress')} />
      ) : null}
      {status === 'refused' ? <ErrorText message={getErrorMessage(draft.refusal)} /> : null}
      {status === 'sending' ? null : <DraftActions draft={draft} status={status} />}
    </Card>
  );
}

/** A card for each of the user's unsent drafts. */
export function DraftCards() {
  return useDraftEntries().map((entry) => <DraftCard key={entry.draft.id} entry={entry} />);
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderStyle: 'dashed', borderColor: COLORS.textMuted },
  action: { flex: 1 },
});
