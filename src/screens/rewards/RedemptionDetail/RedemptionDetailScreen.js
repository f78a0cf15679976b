import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Button,
  Caption,
  Card,
  Divider,
  HelplineButton,
  IconTile,
  NavyPanel,
  Notice,
  QueryPlaceholder,
  Screen,
  ScreenHeader,
  ScrollContent,
  showSuccessToast,
  ValueRow,
} from '../../../components';
import { useRedemption } from '../../../hooks/useRedemptions';
import { COLORS } from '../../../theme';
import { formatDateTime } from '../../../utils/dates';
import { formatNumber, formatRupees } from '../../../utils/numbers';
import { getRedemptionState, REDEMPTION_STATES, REWARD_ICONS } from '../../../utils/redemptions';
import { PayoutDetails } from '../PayoutDetails';
import { RedemptionBadge } from '../RedemptionBadge';
import { styles } from './styles';

function VoucherCode({ code }) {
  const { t } = useTranslation();

  async function copyCode() {
    await Clipboard.setStringAsync(code);
    showSuccessToast(t('redemptions.codeCopied'));
  }

  return (
    <Card tone="accent">
      <Caption align="center">{t('redemptions.voucherCode')}</Caption>
      <AppText variant="title" align="center" selectable>
        {code}
      </AppText>
      <Button
        variant="outline"
        isCompact
        icon="content-copy"
        label={t('redemptions.copyCode')}
        onPress={copyCode}
      />
    </Card>
  );
}

function RedemptionSections({ redemption }) {
  const { t } = useTranslation();
  const { kind, points, rupees, voucherCode, providerRef, failureReason, createdAt } = redemption;
  const state = getRedemptionState(redemption);

  return (
    <>
      <NavyPanel style={styles.summary}>
        <IconTile icon={REWARD_ICONS[kind]} tone="accent" />
        <AppText variant="display" color={COLORS.accent}>
          {formatRupees(rupees)}
        </AppText>
        <RedemptionBadge redemption={redemption} />
      </NavyPanel>
      <Notice
        {...REDEMPTION_STATES[state]}
        message={t(`redemptions.explanations.${state}`, { points })}
      />
      {voucherCode ? <VoucherCode code={voucherCode} /> : null}
      <Card>
        {failureReason ? (
          <ValueRow label={t('redemptions.failureReason')} value={failureReason} />
        ) : null}
        <PayoutDetails redemption={redemption} />
        <Divider />
        <ValueRow label={t('redemptions.pointsUsed')} value={formatNumber(points)} />
        <ValueRow label={t('redemptions.requestedAt')} value={formatDateTime(createdAt)} />
        {providerRef ? <ValueRow label={t('redemptions.reference')} value={providerRef} /> : null}
      </Card>
      <HelplineButton variant="text" />
    </>
  );
}

export function RedemptionDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useRedemption(route.params.redemptionId);
  const redemption = query.data;
  return (
    <Screen>
      <ScreenHeader
        title={redemption ? t(`rewardKinds.${redemption.kind}.name`) : t('redemptions.title')}
        query={query}
        onBack={navigation.goBack}
      />
      <ScrollContent onRefresh={query.refetch}>
        {redemption ? (
          <RedemptionSections redemption={redemption} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollContent>
    </Screen>
  );
}
