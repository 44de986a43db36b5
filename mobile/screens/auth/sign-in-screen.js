import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AuthHeading from '../../components/auth/auth-heading';
import PhoneField from '../../components/auth/phone-field';
import ErrorNotice from '../../components/system/error-notice';
import Banner from '../../components/ui/banner';
import Button from '../../components/ui/button';
import Chip from '../../components/ui/chip';
import Header from '../../components/ui/header';
import Screen from '../../components/ui/screen';
import { LANGUAGES } from '../../constants/languages';
import { SPACING } from '../../constants/theme';
import { useRequestCode } from '../../hooks/use-auth';
import { normalizePhoneNumber } from '../../utils/phone-number';

const LanguageChip = ({ onPress }) => {
  const { t, i18n } = useTranslation();

  return (
    <Chip
      icon="language"
      label={LANGUAGES.find(({ code }) => code === i18n.language).name}
      trailingIcon="chevron-down"
      accessibilityHint={t('auth.language.title')}
      onPress={onPress}
      style={styles.languageChip}
    />
  );
};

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
      header={<Header right={<LanguageChip onPress={() => navigation.navigate('Language')} />} />}
      footer={
        <Button
          label={t('auth.signIn.submit')}
          loading={requestCode.isPending}
          onPress={submitPhone}
        />
      }
    >
      <AuthHeading icon="call" title={t('auth.signIn.title')} message={t('auth.signIn.message')} />
      <PhoneField
        control={control}
        name="phone"
        onSubmit={requestCode.isPending ? undefined : submitPhone}
      />
      <ErrorNotice error={requestCode.error} />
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
  languageChip: { marginRight: SPACING.md },
  safetyLink: { marginBottom: -SPACING.lg, marginTop: 'auto' },
});

export default SignInScreen;
