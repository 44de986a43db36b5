import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from './icon-button';
import Text from './text';
import { RADII, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const SheetHeader = ({ title, onClose, ...viewProps }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.header} {...viewProps}>
      <View style={[styles.handle, { backgroundColor: colors.borderStrong }]} />
      {title && (
        <View style={styles.titleRow}>
          <Text role="heading" variant="subtitle" selectable={false} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('ui.close')} color="textSecondary" onPress={onClose} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { minHeight: SPACING.xl, paddingTop: SPACING.sm },
  handle: { alignSelf: 'center', borderRadius: RADII.full, height: 4, width: 36 },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
});

export default SheetHeader;
