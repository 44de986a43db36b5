import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../../constants/theme';
import { usePhotoPicker } from '../../../hooks/use-photo-picker';
import { usePhotoSource } from '../../../hooks/use-photo-source';
import { useTheme } from '../../../hooks/use-theme';
import { usePlatform } from '../../../platform/platform-context';
import Avatar from '../../ui/avatar';
import Banner from '../../ui/banner';
import FieldMessage from '../../ui/field-message';
import Icon from '../../ui/icon';
import MenuSheet from '../../ui/menu-sheet';
import Pressable from '../../ui/pressable';
import Text from '../../ui/text';

const CameraBadge = ({ isBusy }) => {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.primary, borderColor: colors.surface }]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      ) : (
        <Icon name="camera" size={16} color="onPrimary" />
      )}
    </View>
  );
};

/** Binds `photoChange`: null keeps `savedPhotoUrl`, and `{ photo }` replaces or removes it. */
const PhotoField = ({ control, savedPhotoUrl }) => {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const {
    field: { value: photoChange, onChange },
  } = useController({ control, name: 'photoChange' });
  const { pickPhoto, isPicking, failure } = usePhotoPicker((photo) => onChange({ photo }));
  const savedSource = usePhotoSource(savedPhotoUrl);
  const source = photoChange ? photoChange.photo : savedSource;
  const label = source ? t('profile.photo.change') : t('profile.photo.add');

  const menuItems = [
    { label: t('profile.photo.camera'), icon: 'camera', onPress: () => pickPhoto('camera') },
    { label: t('profile.photo.library'), icon: 'images', onPress: () => pickPhoto('library') },
    source && {
      label: t('profile.photo.remove'),
      icon: 'trash',
      destructive: true,
      onPress: () => onChange(savedSource ? { photo: null } : null),
    },
  ].filter(Boolean);

  return (
    <>
      <Pressable
        aria-label={label}
        aria-busy={isPicking}
        accessibilityHint={t('profile.photo.hint')}
        disabled={isPicking}
        onPress={() => setIsMenuOpen(true)}
        style={styles.row}
      >
        <View>
          <Avatar source={source} size={80} />
          <CameraBadge isBusy={isPicking} />
        </View>
        <View style={styles.labels}>
          <Text weight="semibold" color="primaryText">
            {label}
          </Text>
          <Text variant="secondary">{t('profile.photo.hint')}</Text>
        </View>
      </Pressable>
      {failure === 'denied' && (
        <Banner
          tone="warning"
          message={t('profile.photo.cameraDenied')}
          onPress={() => system.openSettings()}
        />
      )}
      {failure === 'unreadable' && <FieldMessage error={t('errors.invalid_image')} />}
      <MenuSheet
        visible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('profile.photo.menuTitle')}
        items={menuItems}
      />
    </>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg },
  labels: { flex: 1 },
  badge: {
    alignItems: 'center',
    borderRadius: RADII.full,
    borderWidth: 3,
    bottom: -3,
    height: 34,
    justifyContent: 'center',
    position: 'absolute',
    right: -3,
    width: 34,
  },
});

export default PhotoField;
