import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../../constants/theme';
import { useIsNarrowWindow } from '../../../hooks/use-is-narrow-window';
import RolePortrait from '../../illustrations/role-portrait';
import Card from '../../ui/card';
import Text from '../../ui/text';

const OnboardingIntro = ({ userRole }) => {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <Card tone="primary" style={styles.card}>
      {!isNarrowWindow && <RolePortrait userRole={userRole} size={56} />}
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
