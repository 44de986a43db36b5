import { useTranslation } from 'react-i18next';

import SubmissionSummary from './submission-summary';
import UploadProgress from './upload-progress';
import { useIsOnline } from '../../../hooks/use-is-online';
import { useSubmitVerification } from '../../../hooks/use-verification';
import { playErrorHaptic } from '../../../utils/haptics';
import { countKilobytes } from '../../../utils/verification-photos';
import ErrorNotice from '../../system/error-notice';
import Banner from '../../ui/banner';
import Button from '../../ui/button';
import Header from '../../ui/header';
import Screen from '../../ui/screen';
import Text from '../../ui/text';
import OutageNotice from '../outage-notice';

const UploadError = ({ error }) => {
  const { t } = useTranslation();
  if (error.status) return <ErrorNotice error={error} />;

  return <Banner tone="danger" message={t('verification.submit.dropped')} />;
};

const SubmitStep = ({ submission, initialStatus, isIssuerAvailable, onOpenStep, onBack }) => {
  const { t } = useTranslation();
  const upload = useSubmitVerification(initialStatus);
  const canSubmit = useIsOnline() && isIssuerAvailable;

  const submitControls = (
    <>
      <OutageNotice isIssuerAvailable={isIssuerAvailable} />
      {canSubmit && upload.error && <UploadError error={upload.error} />}
      {canSubmit && !upload.error && (
        <Text variant="secondary" align="center">
          {t('verification.submit.dataSize', { kilobytes: countKilobytes(submission.photos) })}
        </Text>
      )}
      <Button
        icon="cloud-upload"
        label={upload.error ? t('verification.submit.resend') : t('verification.submit.send')}
        disabled={!canSubmit}
        onPress={() => upload.mutate(submission, { onError: playErrorHaptic })}
      />
    </>
  );

  return (
    <Screen
      scrollable
      background="surface"
      header={<Header title={t('verification.submit.title')} onBack={onBack} />}
      footer={upload.isPending ? <UploadProgress progress={upload.progress} /> : submitControls}
    >
      <SubmissionSummary {...submission} disabled={upload.isPending} onOpenStep={onOpenStep} />
      <Banner icon="lock-closed" message={t('verification.privacy')} />
    </Screen>
  );
};

export default SubmitStep;
