import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AuthHeading from '../../components/auth/auth-heading';
import RoleCard from '../../components/auth/role-card';
import SubmitButton from '../../components/forms/submit-button';
import SubmitError from '../../components/forms/submit-error';
import Header from '../../components/ui/header';
import IconTile from '../../components/ui/icon-tile';
import Screen from '../../components/ui/screen';
import Text from '../../components/ui/text';
import { SPACING } from '../../constants/theme';
import { useCreateUser } from '../../hooks/use-auth';
import { useStepBack } from '../../hooks/use-step-back';
import { endSession } from '../../services/session-service';
import { playSelectionHaptic } from '../../utils/haptics';

const ROLES = ['helper', 'family'];

const Assurance = ({ icon, label }) => (
  <View style={styles.assurance}>
    <IconTile icon={icon} size={36} />
    <Text style={styles.assuranceLabel}>{label}</Text>
  </View>
);

const RoleScreen = () => {
  const { t } = useTranslation();
  const [selectedRole, setSelectedRole] = useState(null);
  const createUser = useCreateUser();

  const returnToSignIn = () => endSession();
  useStepBack(returnToSignIn);

  const selectRole = (role) => {
    playSelectionHaptic();
    setSelectedRole(role);
  };

  return (
    <Screen
      scrollable
      background="surface"
      header={<Header onBack={returnToSignIn} />}
      footer={
        <>
          <SubmitError error={createUser.error} />
          <SubmitButton
            label={selectedRole ? t(`auth.role.${selectedRole}.submit`) : t('common.continue')}
            disabled={!selectedRole}
            loading={createUser.isPending}
            onPress={() => createUser.mutate(selectedRole)}
          />
        </>
      }
    >
      <AuthHeading title={t('auth.role.title')} message={t('auth.role.message')} />
      <View role="radiogroup" aria-label={t('auth.role.title')} style={styles.roles}>
        {ROLES.map((role) => (
          <RoleCard
            key={role}
            userRole={role}
            isSelected={role === selectedRole}
            onPress={() => selectRole(role)}
          />
        ))}
      </View>
      <Assurance icon="shield-checkmark" label={t('auth.role.assurances.verification')} />
      <Assurance icon="people" label={t('auth.role.assurances.chat')} />
      <Assurance icon="eye-off" label={t('auth.role.assurances.privacy')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  roles: { gap: SPACING.lg, marginBottom: SPACING.md },
  assurance: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  assuranceLabel: { flex: 1 },
});

export default RoleScreen;
