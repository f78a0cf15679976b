import { useTranslation } from 'react-i18next';

import {
  AppText,
  Avatar,
  Caption,
  ConnectionBanner,
  DividedCard,
  Hero,
  Icon,
  IconTile,
  ListRow,
  Screen,
  ScrollContent,
  TierBadge,
} from '../../../components';
import { useCurrentUser } from '../../../contexts/AccountContext';
import { useWallet } from '../../../hooks/useWallet';
import { COLORS } from '../../../theme';
import { formatPhone } from '../../../utils/identifiers';
import { joinParts } from '../../../utils/text';
import { AppLockRow } from './AppLockRow';
import { LanguageRow } from './LanguageRow';
import { SignOutRow } from './SignOutRow';
import { styles } from './styles';

function ProfileHero() {
  const { t } = useTranslation();
  const { name, businessName, role, phone } = useCurrentUser();
  const wallet = useWallet().data;
  return (
    <Hero style={styles.hero}>
      <Avatar name={name} isLarge />
      <AppText variant="headline" role="heading" color={COLORS.textOnNavy} align="center">
        {name}
      </AppText>
      {businessName ? (
        <AppText color={COLORS.textOnNavy} align="center">
          {businessName}
        </AppText>
      ) : null}
      <Caption color={COLORS.textMutedOnNavy}>
        {joinParts(t(`roles.${role}`), formatPhone(phone))}
      </Caption>
      {wallet ? <TierBadge tier={wallet.tier} /> : null}
    </Hero>
  );
}

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { city, pinCode } = useCurrentUser();
  const chevron = <Icon name="chevron-right" color={COLORS.text} />;

  return (
    <Screen hasHero>
      <ConnectionBanner />
      <ScrollContent hero={<ProfileHero />}>
        <DividedCard>
          <ListRow
            leading={<IconTile icon="account-edit-outline" />}
            title={t('profile.edit')}
            subtitle={joinParts(city, pinCode)}
            trailing={chevron}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <LanguageRow />
          <AppLockRow />
          <ListRow
            leading={<IconTile icon="headset" />}
            title={t('help.title')}
            trailing={chevron}
            onPress={() => navigation.navigate('Help')}
          />
        </DividedCard>
        <DividedCard>
          <SignOutRow />
          <ListRow
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            title={t('deleteAccount.title')}
            titleColor={COLORS.danger}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </DividedCard>
      </ScrollContent>
    </Screen>
  );
}
