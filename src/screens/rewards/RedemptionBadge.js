import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';
import { getRedemptionState, REDEMPTION_STATES } from '../../utils/redemptions';

export function RedemptionBadge({ redemption }) {
  const { t } = useTranslation();
  const state = getRedemptionState(redemption);
  return <Badge {...REDEMPTION_STATES[state]} label={t(`redemptions.states.${state}`)} />;
}
