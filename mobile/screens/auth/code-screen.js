import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import AuthHeading from '../../components/auth/auth-heading';
import CodeField from '../../components/auth/code-field';
import ResendCode from '../../components/auth/resend-code';
import SubmitButton from '../../components/forms/submit-button';
import Banner from '../../components/ui/banner';
import { CODE_LENGTH } from '../../components/ui/code-input';
import Header from '../../components/ui/header';
import Screen from '../../components/ui/screen';
import Text from '../../components/ui/text';
import TextLink from '../../components/ui/text-link';
import WrappingRow from '../../components/ui/wrapping-row';
import { useVerifyCode } from '../../hooks/use-auth';
import { useIsKeyboardOpen } from '../../hooks/use-is-keyboard-open';
import { useIsShortWindow } from '../../hooks/use-is-short-window';
import { playErrorHaptic } from '../../utils/haptics';
import { formatPhoneNumber } from '../../utils/phone-number';

const NO_BREAK_SPACE = '\u00A0';

const CodeDestination = ({ phone, onChange }) => {
  const { t } = useTranslation();

  return (
    <WrappingRow>
      <Trans
        parent={Text}
        color="textSecondary"
        i18nKey="auth.code.sentTo"
        values={{ phone: formatPhoneNumber(phone).replaceAll(' ', NO_BREAK_SPACE) }}
        components={{ bold: <Text color="text" weight="semibold" /> }}
      />
      <TextLink label={t('auth.code.changePhone')} onPress={onChange} />
    </WrappingRow>
  );
};

const CodeScreen = ({ navigation, route }) => {
  const { phone, resendAt } = route.params;
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  // In a short window, the keyboard scrolls the heading out of view.
  const isShortWindow = useIsShortWindow();
  const isHeadingHidden = useIsKeyboardOpen() && isShortWindow;
  const verifyCode = useVerifyCode();

  const changeCode = (nextCode) => {
    setCode(nextCode);
    if (verifyCode.isError) verifyCode.reset();
  };

  const handleError = (error, credentials) => {
    if (error.code === 'id_number_required') {
      verifyCode.reset();
      navigation.navigate('ConfirmAccount', credentials);
      return;
    }
    playErrorHaptic();
    if (error.code === 'wrong_code') setCode('');
  };

  const submitCode = (completeCode) =>
    verifyCode.mutate({ phone, code: completeCode }, { onError: handleError });

  return (
    <Screen
      scrollable
      background="surface"
      header={<Header title={isHeadingHidden && t('auth.code.label')} onBack={navigation.goBack} />}
      footer={
        <SubmitButton
          label={t('common.continue')}
          disabled={code.length < CODE_LENGTH}
          loading={verifyCode.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <AuthHeading icon="chatbox-ellipses" title={t('auth.code.title')}>
        <CodeDestination phone={phone} onChange={() => navigation.goBack()} />
      </AuthHeading>
      <CodeField
        value={code}
        error={verifyCode.error}
        autoFocus
        onChangeText={changeCode}
        onComplete={submitCode}
      />
      <ResendCode phone={phone} initialResendAt={resendAt} onResent={() => changeCode('')} />
      <Banner icon="lock-closed" message={t('auth.phonePrivacy')} />
    </Screen>
  );
};

export default CodeScreen;
