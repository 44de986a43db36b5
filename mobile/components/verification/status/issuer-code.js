import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import StatusScreen from './status-screen';
import { SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/use-is-online';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import { useIssuerCode } from '../../../hooks/use-issuer-code';
import AuthHeading from '../../auth/auth-heading';
import CodeField from '../../auth/code-field';
import ResendButton from '../../auth/resend-button';
import Illustration from '../../illustrations/illustration';
import ErrorNotice from '../../system/error-notice';
import Banner from '../../ui/banner';
import Button from '../../ui/button';
import { CODE_LENGTH } from '../../ui/code-input';
import Text from '../../ui/text';
import IdNumberField from '../id-number-field';
import OutageNotice from '../outage-notice';

const formatDestination = (maskedPhone, t) =>
  maskedPhone
    ? t('verification.issuerCode.sentTo', { phone: maskedPhone.replace(/X+/g, '••••') })
    : t('verification.issuerCode.sent');

const IssuerCode = ({ status, idNumber, onStartAttempt }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const { control, code, changeCode, confirmCode, confirmation, resendCode, resend, resendAt } =
    useIssuerCode(idNumber);
  const needsIdNumber = !idNumber;

  return (
    <StatusScreen
      footer={
        <>
          <OutageNotice isIssuerAvailable={status.isIssuerAvailable} />
          <Button
            label={t('common.continue')}
            disabled={!isOnline || code.length < CODE_LENGTH}
            loading={confirmation.isPending}
            onPress={() => confirmCode(code)}
          />
        </>
      }
    >
      {!isShortWindow && !needsIdNumber && (
        <View style={styles.illustration}>
          <Illustration name="issuerCode" width={156} />
        </View>
      )}
      <AuthHeading
        title={t('verification.issuerCode.title')}
        message={formatDestination(status.maskedIssuerPhone, t)}
      />
      {needsIdNumber && (
        <>
          <Banner icon="lock-closed" message={t('verification.issuerCode.idNumberNeeded')} />
          <IdNumberField control={control} />
          <Text variant="label">{t('auth.code.label')}</Text>
        </>
      )}
      <CodeField
        value={code}
        error={confirmation.error}
        autoFocus={!needsIdNumber}
        onChangeText={changeCode}
        onComplete={isOnline ? confirmCode : undefined}
      />
      <ResendButton
        resendAt={resendAt}
        disabled={!isOnline}
        loading={resend.isPending}
        onPress={resendCode}
      />
      <ErrorNotice error={resend.error} />
      <Button
        variant="link"
        compact
        label={t('verification.issuerCode.restart')}
        onPress={onStartAttempt}
        style={styles.restart}
      />
    </StatusScreen>
  );
};

const styles = StyleSheet.create({
  // Aligns the scene's disc with the heading.
  illustration: { marginLeft: -SPACING.xl },
  restart: { marginTop: 'auto' },
});

export default IssuerCode;
