import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import Card from '../ui/card';
import Icon from '../ui/icon';
import Text from '../ui/text';

const TONES_BY_LANGUAGE = { am: 'orange', om: 'blue', ti: 'pink', en: 'teal' };

const LanguageCard = ({ language, onPress }) => {
  const { colors } = useTheme();
  const tone = TONES_BY_LANGUAGE[language.code];

  return (
    <Card
      aria-label={language.name}
      accessibilityLanguage={language.code}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.monogram, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Text variant="heading" color={`${tone}Text`} allowFontScaling={false}>
          {language.monogram}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="heading">{language.name}</Text>
        <Text variant="secondary">{language.greeting}</Text>
      </View>
      <Icon name="chevron-forward" color="textTertiary" />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: SPACING.md },
  monogram: {
    alignItems: 'center',
    borderRadius: RADII.full,
    height: SIZES.touchTarget,
    justifyContent: 'center',
    width: SIZES.touchTarget,
  },
  labels: { flex: 1 },
});

export default LanguageCard;
