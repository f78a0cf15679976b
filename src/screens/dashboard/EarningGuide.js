import { useTranslation } from 'react-i18next';

import { Card, IconTile, ListRow, SectionHeader } from '../../components';
import { useProducts, useProgramRules } from '../../contexts/AccountContext';
import { formatRupees } from '../../utils/numbers';

/** Explains points to a user who has no orders. `earningStep` is what that role does to earn. */
export function EarningGuide({ earningStep }) {
  const { t } = useTranslation();
  const { redemption, rupeesPerPoint } = useProgramRules();
  const rebar = useProducts().find(({ line }) => line === 'rebar');

  return (
    <>
      <SectionHeader title={t('dashboard.guide.title')} />
      <Card>
        <ListRow
          leading={<IconTile icon="truck-check-outline" />}
          title={earningStep}
          subtitle={t('dashboard.guide.rate', { points: rebar.pointsPerTonne })}
          maxSubtitleLines={0}
        />
        <ListRow
          leading={<IconTile icon="gift-outline" tone="accent" />}
          title={t('wallet.conversion', {
            points: redemption.minPoints,
            rupees: formatRupees(redemption.minPoints * rupeesPerPoint),
          })}
          subtitle={t('dashboard.guide.rewards')}
          maxSubtitleLines={0}
        />
      </Card>
    </>
  );
}
