import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import CardStep from './card-step';
import IdentityStep from './identity-step';
import SelfieStep from './selfie-step';
import SubmitStep from './submit-step';
import { useStepBack } from '../../../hooks/use-step-back';
import { useTemporaryPhotos } from '../../../hooks/use-temporary-photos';
import { formatIdNumber, normalizeIdNumber } from '../../../utils/id-number';
import ConfirmSheet from '../../ui/confirm-sheet';

const PREVIOUS_STEPS = { card: 'identity', selfie: 'card', submit: 'selfie' };

/** Collects one submission. Unmounting deletes its photos. */
const Attempt = ({ initialStatus, isIssuerAvailable, identity, onIdentityChange, onCancel }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState('identity');
  const [cardPhotos, setCardPhotos] = useTemporaryPhotos();
  const [selfiePhotos, setSelfiePhotos] = useTemporaryPhotos();
  const [isCancelSheetVisible, setIsCancelSheetVisible] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      idNumber: formatIdNumber(identity?.idNumber ?? ''),
      dob: identity?.dob ?? null,
    },
  });
  const hasInput = formState.isDirty || cardPhotos.length > 0;

  const goBack = () => {
    if (step !== 'identity') setStep(PREVIOUS_STEPS[step]);
    else if (hasInput) setIsCancelSheetVisible(true);
    else onCancel();
  };
  useStepBack(goBack);

  const openFirstIncompleteStep = () => {
    if (cardPhotos.length === 0) setStep('card');
    else if (selfiePhotos.length === 0) setStep('selfie');
    else setStep('submit');
  };

  const submitIdentity = handleSubmit(({ idNumber, dob }) => {
    onIdentityChange({ idNumber: normalizeIdNumber(idNumber), dob });
    openFirstIncompleteStep();
  });

  return (
    <>
      {step === 'identity' && (
        <IdentityStep control={control} onContinue={submitIdentity} onBack={goBack} />
      )}
      {step === 'card' && (
        <CardStep
          photos={cardPhotos}
          onPhotosChange={setCardPhotos}
          onContinue={openFirstIncompleteStep}
          onBack={goBack}
        />
      )}
      {step === 'selfie' && (
        <SelfieStep
          photos={selfiePhotos}
          onPhotosChange={setSelfiePhotos}
          onContinue={openFirstIncompleteStep}
          onBack={goBack}
        />
      )}
      {step === 'submit' && (
        <SubmitStep
          submission={{ identity, photos: [...cardPhotos, ...selfiePhotos] }}
          initialStatus={initialStatus}
          isIssuerAvailable={isIssuerAvailable}
          onOpenStep={setStep}
          onBack={goBack}
        />
      )}
      <ConfirmSheet
        visible={isCancelSheetVisible}
        destructive
        icon="id-card"
        title={t('verification.cancel.title')}
        message={t('verification.cancel.message')}
        confirmLabel={t('verification.cancel.confirm')}
        cancelLabel={t('verification.cancel.resume')}
        onConfirm={onCancel}
        onClose={() => setIsCancelSheetVisible(false)}
      />
    </>
  );
};

export default Attempt;
