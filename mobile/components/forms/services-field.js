import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import ChoiceTile from './choice-tile';
import { SERVICES } from '../../constants/services';
import { SPACING } from '../../constants/theme';
import { toggleSelection } from '../../utils/selection';
import FieldMessage from '../ui/field-message';

// Fits the longest word of a service name. Where three such tiles do not fit, a row has two.
const MIN_TILE_WIDTH = 92;

const ServicesField = ({ control }) => {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'services',
    rules: { required: t('profile.form.servicesRequired') },
  });

  return (
    <>
      <FieldMessage error={error?.message} />
      <View style={styles.tiles}>
        {SERVICES.map((service) => (
          <ChoiceTile
            key={service}
            role="checkbox"
            service={service}
            label={t(`services.${service}`)}
            selected={value.includes(service)}
            onPress={() => onChange(toggleSelection(SERVICES, value, service))}
            style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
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
