import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AuthHeading from '../../components/auth/auth-heading';
import SubmitButton from '../../components/forms/submit-button';
import SubmitError from '../../components/forms/submit-error';
import Button from '../../components/ui/button';
import ConfirmSheet from '../../components/ui/confirm-sheet';
import Header from '../../components/ui/header';
import Screen from '../../components/ui/screen';
import IdNumberField from '../../components/verification/id-number-field';
import { useVerifyCode } from '../../hooks/use-auth';
import { normalizeIdNumber } from '../../utils/id-number';

/** Operators resell idle numbers, so an idle account needs its ID number as well as the code. */
const ConfirmAccountScreen = ({ navigation, route }) => {
  const { phone, code } = route.params;
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { idNumber: '' } });
  const [isDetachSheetVisible, setIsDetachSheetVisible] = useState(false);
  const confirmAccount = useVerifyCode();
  const detachAccount = useVerifyCode();

  const submitIdNumber = handleSubmit(({ idNumber }) =>
    confirmAccount.mutate({ phone, code, idNumber: normalizeIdNumber(idNumber) }),
  );

  return (
    <Screen
      scrollable
      background="surface"
      header={<Header onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          label={t('common.continue')}
          loading={confirmAccount.isPending}
          onPress={submitIdNumber}
        />
      }
    >
      <AuthHeading
        icon="id-card"
        title={t('auth.confirmAccount.title')}
        message={t('auth.confirmAccount.message')}
      />
      <IdNumberField control={control} />
      <SubmitError error={confirmAccount.error} />
      <Button
        variant="secondary"
        label={t('auth.detachAccount.action')}
        onPress={() => setIsDetachSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isDetachSheetVisible}
        destructive
        icon="person-remove"
        title={t('auth.detachAccount.title')}
        message={t('auth.detachAccount.message')}
        confirmLabel={t('auth.detachAccount.confirm')}
        pending={detachAccount.isPending}
        error={detachAccount.error}
        onConfirm={() => detachAccount.mutate({ phone, code, detachAccount: true })}
        onClose={() => setIsDetachSheetVisible(false)}
      />
    </Screen>
  );
};

export default ConfirmAccountScreen;
