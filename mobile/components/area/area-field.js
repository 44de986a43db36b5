import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AreaSelect from './area-select';
import AreaSheet from './area-sheet';
import { useAreaDraft } from './use-area-draft';
import { SPACING } from '../../constants/theme';
import { useCurrentLocation } from '../../hooks/use-current-location';
import { usePlatform } from '../../platform/platform-context';
import Banner from '../ui/banner';
import Button from '../ui/button';
import FieldMessage from '../ui/field-message';
import IconLabel from '../ui/icon-label';
import WrappingRow from '../ui/wrapping-row';

/** Binds the form's `areaName`, `lat` and `lng`, which always change together. */
const AreaField = ({ control }) => {
  const { t } = useTranslation();
  const { map } = usePlatform();
  const draft = useAreaDraft();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field: latField } = useController({ control, name: 'lat' });
  const { field: lngField } = useController({ control, name: 'lng' });
  const { field: nameField, fieldState } = useController({
    control,
    name: 'areaName',
    rules: { required: t('profile.area.required') },
  });

  const { requestLocation, isLocating, failure, clearFailure } = useCurrentLocation(
    (coordinates) => {
      draft.startFromLocation(coordinates);
      setIsSheetOpen(true);
    },
  );

  const openMap = () => {
    draft.startFromArea({ areaName: nameField.value, lat: latField.value, lng: lngField.value });
    setIsSheetOpen(true);
  };

  const setArea = ({ areaName, coordinates }) => {
    latField.onChange(coordinates.lat);
    lngField.onChange(coordinates.lng);
    nameField.onChange(areaName.trim());
    clearFailure();
    setIsSheetOpen(false);
  };

  const advice = map.isAvailable ? t('profile.area.useMapOrList') : t('profile.area.useList');

  return (
    <>
      <View style={styles.field}>
        <AreaSelect
          label={t('profile.area.label')}
          areaName={nameField.value}
          invalid={fieldState.invalid}
          onSelect={({ name, ...coordinates }) => setArea({ areaName: name, coordinates })}
        />
        <FieldMessage error={fieldState.error?.message} />
        <WrappingRow>
          <Button
            compact
            variant="tint"
            icon="locate"
            label={t('profile.area.useLocation')}
            loading={isLocating}
            onPress={requestLocation}
            style={styles.action}
          />
          {map.isAvailable && (
            <Button
              compact
              variant="secondary"
              icon="map-outline"
              label={t('profile.area.openMap')}
              onPress={openMap}
              style={styles.action}
            />
          )}
        </WrappingRow>
      </View>
      {failure && (
        <Banner
          tone="warning"
          aria-live="polite"
          message={[t(`profile.area.locationFailures.${failure}`), advice].join(' ')}
        />
      )}
      <IconLabel icon="lock-closed-outline" label={t('profile.area.privacy')} />
      <AreaSheet
        visible={isSheetOpen}
        draft={draft}
        onConfirm={setArea}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

export default AreaField;
