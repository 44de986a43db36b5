import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import RolePortrait from '../../illustrations/role-portrait';
import Card from '../../ui/card';
import Text from '../../ui/text';

const OnboardingIntro = ({ userRole }) => {
  const { t } = useTranslation();

  return (
    <Card tone="primary" style={styles.card}>
      <RolePortrait userRole={userRole} size={56} />
      <Text variant="label" weight="medium" color="primaryText" style={styles.message}>
        {t(`profile.editor.intro.${userRole}`)}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', padding: SPACING.md },
  message: { flex: 1 },
});

export default OnboardingIntro;
