import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AreaSelect from './area-select';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';
import { usePlatform } from '../../platform/platform-context';
import { isInEthiopia } from '../../utils/area';
import { buildPublicTextRules } from '../../utils/text-rules';
import Button from '../ui/button';
import FieldMessage from '../ui/field-message';
import FormInput from '../ui/form-input';
import Sheet from '../ui/sheet';
import Text from '../ui/text';

// The width of the grid cell to which the server snaps coordinates.
const APPROXIMATE_RADIUS_METERS = 550;
const MAP_HEIGHT_RATIO = 0.32;
const MAX_AREA_NAME_LENGTH = 60;

const AreaMap = ({ coordinates, onChange }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { map } = usePlatform();
  const { height: windowHeight } = useWindowDimensions();

  return (
    <View style={styles.group}>
      <View style={[styles.mapFrame, { borderColor: colors.border }]}>
        <map.View
          coordinates={coordinates}
          radiusMeters={APPROXIMATE_RADIUS_METERS}
          onChange={onChange}
          accessibilityLabel={t('profile.area.map')}
          style={{ height: windowHeight * MAP_HEIGHT_RATIO }}
        />
      </View>
      <FieldMessage
        hint={t('profile.area.mapHint')}
        error={!isInEthiopia(coordinates) && t('profile.area.pinOutsideEthiopia')}
      />
    </View>
  );
};

/** `draft` is the result of `useAreaDraft`; `onConfirm` receives `{ areaName, coordinates }`. */
const AreaSheet = ({ visible, draft, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const { map } = usePlatform();

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('profile.area.sheetTitle')}
      footer={
        <Button
          label={t('profile.area.confirm')}
          disabled={!isInEthiopia(draft.coordinates)}
          onPress={draft.handleSubmit(onConfirm)}
        />
      }
    >
      {draft.isNameTyped ? (
        <FormInput
          control={draft.control}
          name="areaName"
          label={t('profile.area.name')}
          rules={buildPublicTextRules(t, {
            maxLength: MAX_AREA_NAME_LENGTH,
            requiredMessage: t('errors.required'),
          })}
          autoCapitalize="words"
        />
      ) : (
        <View style={styles.group}>
          <Text variant="label">{t('profile.area.name')}</Text>
          <AreaSelect
            label={t('profile.area.name')}
            areaName={draft.areaName}
            onSelect={draft.selectArea}
          />
        </View>
      )}
      {map.isAvailable && <AreaMap coordinates={draft.coordinates} onChange={draft.movePin} />}
      <Button
        compact
        variant="link"
        icon={draft.isNameTyped ? 'list' : 'create-outline'}
        label={draft.isNameTyped ? t('profile.area.placeholder') : t('profile.area.typeName')}
        onPress={draft.toggleNameInput}
        style={styles.link}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  group: { gap: 6 },
  mapFrame: { borderRadius: RADII.lg, borderWidth: 1, overflow: 'hidden' },
  link: { marginVertical: -SPACING.xs },
});

export default AreaSheet;
