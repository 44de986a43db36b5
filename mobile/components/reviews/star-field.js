import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STAR_VALUES } from '../../constants/reviews';
import { SPACING } from '../../constants/theme';
import { playSelectionHaptic } from '../../utils/haptics';
import FieldMessage from '../ui/field-message';
import Icon from '../ui/icon';
import PopIn from '../ui/pop-in';
import Pressable from '../ui/pressable';
import Text from '../ui/text';

const STAR_SIZE = 40;

const StarField = ({ control }) => {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'stars',
    rules: { required: t('reviews.form.starsRequired') },
  });

  const selectStars = (stars) => {
    playSelectionHaptic();
    onChange(stars);
  };

  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={t('reviews.form.stars')} style={styles.stars}>
        {STAR_VALUES.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={`${t('reviews.starCount', { stars })}, ${t(`reviews.words.${stars}`)}`}
            aria-checked={stars === value}
            onPress={() => selectStars(stars)}
            style={styles.star}
          >
            {stars <= value ? (
              <PopIn>
                <Icon name="star" color="star" size={STAR_SIZE} />
              </PopIn>
            ) : (
              <Icon name="star-outline" color="amber" size={STAR_SIZE} />
            )}
          </Pressable>
        ))}
      </View>
      <View aria-live="polite" style={styles.caption}>
        {value ? (
          <Text variant="heading">{t(`reviews.words.${value}`)}</Text>
        ) : (
          <FieldMessage error={error?.message} hint={t('reviews.form.starsHint')} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACING.xs },
  stars: { flexDirection: 'row', justifyContent: 'space-between', maxWidth: 272, width: '100%' },
  star: { alignItems: 'center', justifyContent: 'center' },
  caption: { justifyContent: 'center', minHeight: 28 },
});

export default StarField;
