import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useScaledWindow } from '../../hooks/use-scaled-window';
import RolePortrait from '../illustrations/role-portrait';
import Card from '../ui/card';
import SelectionMark from '../ui/selection-mark';
import Text from '../ui/text';

const MIN_LARGE_PORTRAIT_WINDOW_WIDTH = 375;

const RoleCard = ({ userRole, isSelected, onPress }) => {
  const { t } = useTranslation();
  const portraitSize = useScaledWindow().width < MIN_LARGE_PORTRAIT_WINDOW_WIDTH ? 72 : 104;

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      selected={isSelected}
      onPress={onPress}
      style={styles.card}
    >
      <RolePortrait userRole={userRole} size={portraitSize} />
      <View style={styles.labels}>
        <Text
          variant="caption"
          weight="semibold"
          color={isSelected ? 'primaryText' : 'textTertiary'}
          style={styles.roleName}
        >
          {t(`auth.role.${userRole}.name`)}
        </Text>
        <Text variant="heading">{t(`auth.role.${userRole}.title`)}</Text>
        <Text variant="secondary">{t(`auth.role.${userRole}.message`)}</Text>
      </View>
      <SelectionMark selected={isSelected} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', padding: SPACING.md },
  labels: { flex: 1, gap: 2 },
  roleName: { textTransform: 'uppercase' },
});

export default RoleCard;
