import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../../components';
import { useRedemptionList } from '../../../hooks/useRedemptions';
import { formatTimestampDay } from '../../../utils/dates';
import { formatRupees } from '../../../utils/numbers';
import { REWARD_ICONS } from '../../../utils/redemptions';
import { joinParts } from '../../../utils/text';
import { RedemptionBadge } from '../RedemptionBadge';

export function RedemptionListScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useRedemptionList();

  function renderRedemption(redemption) {
    return (
      <Card
        onPress={() => navigation.navigate('RedemptionDetail', { redemptionId: redemption.id })}
      >
        <ListRow
          leading={<IconTile icon={REWARD_ICONS[redemption.kind]} />}
          title={formatRupees(redemption.rupees)}
          subtitle={joinParts(
            t(`rewardKinds.${redemption.kind}.shortName`),
            formatTimestampDay(redemption.createdAt),
          )}
          maxSubtitleLines={0}
          trailing={<RedemptionBadge redemption={redemption} />}
        />
      </Card>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('redemptions.title')} query={query} onBack={navigation.goBack} />
      <PagedList
        query={query}
        renderItem={renderRedemption}
        emptyState={
          <EmptyState
            icon="gift-outline"
            tone="accent"
            title={t('redemptions.emptyTitle')}
            message={t('redemptions.emptyMessage')}
          >
            <Button
              variant="accent"
              icon="gift"
              label={t('redeem.title')}
              onPress={() => navigation.navigate('Redeem')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
