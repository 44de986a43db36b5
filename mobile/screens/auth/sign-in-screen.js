import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AuthHeading from '../../components/auth/auth-heading';
import PhoneField from '../../components/auth/phone-field';
import SignInHeader from '../../components/auth/sign-in-header';
import SubmitButton from '../../components/forms/submit-button';
import SubmitError from '../../components/forms/submit-error';
import Banner from '../../components/ui/banner';
import Button from '../../components/ui/button';
import Screen from '../../components/ui/screen';
import { SPACING } from '../../constants/theme';
import { useRequestCode } from '../../hooks/use-auth';
import { normalizePhoneNumber } from '../../utils/phone-number';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const requestCode = useRequestCode();
  const retryAt = requestCode.error?.retryAt;

  const openCodeScreen = (phone, resendAt) => navigation.navigate('Code', { phone, resendAt });

  const submitPhone = handleSubmit((values) =>
    requestCode.mutate(normalizePhoneNumber(values.phone), {
      onSuccess: ({ resendAt }, phone) => openCodeScreen(phone, resendAt),
    }),
  );

  return (
    <Screen
      scrollable
      background="surface"
      topColor="cover"
      header={<SignInHeader onChangeLanguage={() => navigation.navigate('Language')} />}
      contentStyle={styles.content}
      footer={
        <SubmitButton
          label={t('auth.signIn.submit')}
          loading={requestCode.isPending}
          onPress={submitPhone}
        />
      }
    >
      <AuthHeading title={t('auth.signIn.title')} message={t('auth.signIn.message')} />
      <PhoneField
        control={control}
        name="phone"
        onSubmit={requestCode.isPending ? undefined : submitPhone}
      />
      <SubmitError error={requestCode.error} />
      {retryAt && (
        <Button
          variant="secondary"
          label={t('auth.signIn.enterExistingCode')}
          onPress={() => openCodeScreen(requestCode.variables, retryAt)}
        />
      )}
      <Banner icon="lock-closed" message={t('auth.phonePrivacy')} />
      <Button
        variant="link"
        icon="shield-outline"
        label={t('auth.safetyTips')}
        onPress={() => navigation.navigate('SafetyTips')}
        style={styles.safetyLink}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg },
  safetyLink: { marginBottom: -SPACING.lg, marginTop: 'auto' },
});

export default SignInScreen;
