import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LanguageCard from '../../components/auth/language-card';
import WelcomeCover from '../../components/auth/welcome-cover';
import Icon from '../../components/ui/icon';
import Screen from '../../components/ui/screen';
import Text from '../../components/ui/text';
import { LANGUAGES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { usePreferencesStore } from '../../stores/preferences-store';

const LanguageScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const setLanguage = usePreferencesStore((state) => state.setLanguage);

  const selectLanguage = (languageCode) => {
    setLanguage(languageCode);
    if (navigation.canGoBack()) navigation.goBack();
  };

  return (
    <Screen scrollable padded={false} background="surface" topColor="cover">
      <WelcomeCover />
      <View style={styles.languages}>
        <View style={styles.titleRow}>
          <Icon name="language" size={22} color="primaryText" />
          <Text role="heading" variant="heading" style={styles.title}>
            {t('auth.language.title')}
          </Text>
        </View>
        {LANGUAGES.map((language) => (
          <LanguageCard
            key={language.code}
            language={language}
            onPress={() => selectLanguage(language.code)}
          />
        ))}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  languages: { gap: SPACING.md, padding: SPACING.lg },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});

export default LanguageScreen;
