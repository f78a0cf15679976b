import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  Divider,
  HelplineButton,
  IconTile,
  ListRow,
  Screen,
  ScreenHeader,
  ScrollContent,
  ValueRow,
} from '../../../components';
import { useProducts, useProgramRules } from '../../../contexts/AccountContext';
import { formatDistance } from '../../../utils/distance';
import { formatRupees } from '../../../utils/numbers';

function HelpTopic({ name, icon, figures, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow leading={<IconTile icon={icon} />} title={t(`help.${name}.title`)} />
      <AppText>{t(`help.${name}.body`, figures)}</AppText>
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}

export function HelpScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const activeProducts = useProducts().filter(({ active }) => active);
  const { tiers, orders, verification, redemption, rupeesPerPoint } = useProgramRules();

  return (
    <Screen footer={<HelplineButton variant="primary" />}>
      <ScreenHeader title={t('help.title')} onBack={navigation.goBack} />
      <ScrollContent>
        <HelpTopic
          name="points"
          icon="star-four-points-outline"
          figures={{ hours: orders.autoCompleteHours }}
        >
          {activeProducts.map(({ id, displayName, pointsPerTonne }) => (
            <ValueRow
              key={id}
              label={displayName[i18n.language]}
              value={t('help.rate', { points: pointsPerTonne })}
            />
          ))}
        </HelpTopic>
        <HelpTopic name="tiers" icon="medal-outline">
          {tiers.map(({ tier, minLifetimePoints, multiplier }) => (
            <ValueRow
              key={tier}
              label={t('help.tierThreshold', {
                tier: t(`tiers.${tier}`),
                points: minLifetimePoints,
              })}
              value={`${multiplier}×`}
            />
          ))}
        </HelpTopic>
        <HelpTopic
          name="verification"
          icon="map-marker-check-outline"
          figures={{
            maxDistance: formatDistance(verification.maxDistanceM),
            maxAccuracy: formatDistance(verification.maxAccuracyM),
          }}
        />
        <HelpTopic
          name="redemption"
          icon="gift-outline"
          figures={{
            rupees: formatRupees(rupeesPerPoint),
            minPoints: redemption.minPoints,
            dailyLimit: redemption.dailyLimit,
          }}
        />
        <HelpTopic name="offline" icon="cloud-off-outline" />
      </ScrollContent>
    </Screen>
  );
}
