import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, OptionCard, Screen, ScrollContent } from '../../../components';
import { LANGUAGES, saveLanguage } from '../../../i18n/language';
import { COLORS } from '../../../theme';
import { BrandHero } from '../BrandHero';

export function LanguagePickScreen({ onDone }) {
  const { t, i18n } = useTranslation();

  async function confirmLanguage() {
    await saveLanguage(i18n.language);
    onDone();
  }

  return (
    <Screen hasHero footer={<Button label={t('common.continue')} onPress={confirmLanguage} />}>
      <ScrollContent hero={<BrandHero />}>
        <View>
          <AppText variant="headline" role="heading">
            {t('signIn.chooseLanguage', { lng: 'hi' })}
          </AppText>
          <AppText color={COLORS.textMuted}>{t('signIn.chooseLanguage', { lng: 'en' })}</AppText>
        </View>
        {LANGUAGES.map(({ code, name, otherName, letter }) => (
          <OptionCard
            key={code}
            letter={letter}
            title={name}
            subtitle={otherName}
            isSelected={code === i18n.language}
            onPress={() => i18n.changeLanguage(code)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
