import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LATIN_NAME } from './welcome-cover';
import { LANGUAGES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import Mark from '../illustrations/mark';
import WovenBorder from '../illustrations/woven-border';
import Chip from '../ui/chip';
import Header from '../ui/header';
import Text from '../ui/text';
import WrappingRow from '../ui/wrapping-row';

const SignInHeader = ({ onChangeLanguage }) => {
  const { t, i18n } = useTranslation();

  const languageChip = (
    <Chip
      icon="language"
      label={LANGUAGES.find(({ code }) => code === i18n.language).name}
      trailingIcon="chevron-down"
      accessibilityHint={t('auth.language.title')}
      onPress={onChangeLanguage}
      style={styles.languageChip}
    />
  );

  return (
    <>
      <Header background="cover" right={languageChip}>
        <WrappingRow>
          <Mark size={32} inverted />
          <Text variant="subtitle" weight="bold" color="onCover" allowFontScaling={false}>
            {LATIN_NAME}
          </Text>
        </WrappingRow>
      </Header>
      <WovenBorder />
    </>
  );
};

const styles = StyleSheet.create({
  languageChip: { marginRight: SPACING.md, marginVertical: SPACING.sm },
});

export default SignInHeader;
