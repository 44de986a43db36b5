import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconButton from './icon-button';
import Text from './text';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

/** `right` is a short string, such as a step count, or icon buttons. */
const Header = ({ title, onBack, onClose, right, color = 'text', background, children }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.header, background && { backgroundColor: colors[background] }]}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label={t('ui.back')}
          color={color}
          onPress={() => onBack()}
        />
      )}
      {onClose && (
        <IconButton icon="close" label={t('ui.close')} color={color} onPress={() => onClose()} />
      )}
      <View
        style={[styles.title, !onBack && !onClose && styles.leftInset, !right && styles.rightInset]}
      >
        {title ? (
          <Text role="heading" variant="heading" color={color} numberOfLines={2}>
            {title}
          </Text>
        ) : (
          children
        )}
      </View>
      {typeof right === 'string' ? (
        <Text variant="secondary" style={[styles.leftInset, styles.rightInset]}>
          {right}
        </Text>
      ) : (
        right
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', minHeight: 56, padding: SPACING.xs },
  title: { flex: 1 },
  leftInset: { paddingLeft: SPACING.md },
  rightInset: { paddingRight: SPACING.md },
});

export default Header;
