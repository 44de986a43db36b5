import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ChoiceTile from './choice-tile';
import { SERVICES } from '../../constants/services';
import { SPACING } from '../../constants/theme';
import { useScaledWindow } from '../../hooks/use-scaled-window';
import { toggleSelection } from '../../utils/selection';
import FieldMessage from '../ui/field-message';

const CHARACTER_WIDTH = 8;

// A row has two tiles instead of three when that keeps the longest word on one line.
const estimateTileWidth = (labels, fontScale) => {
  const wordLengths = labels.flatMap((label) => label.split(' ')).map((word) => word.length);
  return Math.max(...wordLengths) * CHARACTER_WIDTH * fontScale + SPACING.md;
};

const ServicesField = ({ control }) => {
  const { t } = useTranslation();
  const { fontScale } = useScaledWindow();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'services',
    rules: { required: t('profile.form.servicesRequired') },
  });
  const labels = SERVICES.map((service) => t(`services.${service}`));
  const minWidth = estimateTileWidth(labels, fontScale);

  return (
    <>
      <FieldMessage error={error?.message} />
      <View style={styles.tiles}>
        {SERVICES.map((service, index) => (
          <ChoiceTile
            key={service}
            role="checkbox"
            service={service}
            label={labels[index]}
            selected={value.includes(service)}
            onPress={() => onChange(toggleSelection(SERVICES, value, service))}
            style={[styles.tile, { minWidth }]}
          />
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexBasis: '30%' },
});

export default ServicesField;
