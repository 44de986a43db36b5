import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HELP_LINES } from '../../constants/safety';
import { RADII, SPACING } from '../../constants/theme';
import { useDialNumber } from '../../hooks/use-dial-number';
import { useTheme } from '../../hooks/use-theme';
import Icon from '../ui/icon';
import ListRow from '../ui/list-row';
import Text from '../ui/text';

const HelpLineRow = ({ helpLineId }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { number, icon, tone } = HELP_LINES[helpLineId];
  const dialNumber = useDialNumber(number);
  const name = t(`safety.helpLines.lines.${helpLineId}.name`);

  return (
    <ListRow
      aria-label={t('safety.helpLines.call', { name, number })}
      icon={icon}
      tone={tone}
      title={name}
      subtitle={t(`safety.helpLines.lines.${helpLineId}.description`)}
      onPress={dialNumber}
      trailing={
        <View style={[styles.number, { backgroundColor: colors.primaryTint }]}>
          <Icon name="call" size={16} color="primaryText" />
          <Text weight="bold" color="primaryText">
            {number}
          </Text>
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  number: {
    alignItems: 'center',
    borderRadius: RADII.md,
    minWidth: 58,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
});

export default HelpLineRow;
