import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import StepHeader from './step-header';
import { ColorSchemeContext } from '../../../hooks/use-theme';
import CameraGate from '../capture/camera-gate';
import PhotoPreview from '../capture/photo-preview';
import SelfieCamera from '../capture/selfie-camera';
import SelfieGuide from '../capture/selfie-guide';
import SelfieStills from '../capture/selfie-stills';

const SelfieStep = ({ photos, onPhotosChange, onContinue, onBack }) => {
  const { t } = useTranslation();
  const [isGuideVisible, setIsGuideVisible] = useState(photos.length === 0);
  const header = <StepHeader step={3} title={t('verification.selfie.title')} onBack={onBack} />;

  if (isGuideVisible) {
    return <SelfieGuide header={header} onContinue={() => setIsGuideVisible(false)} />;
  }
  if (photos.length === 0) {
    // A white screen lights the face, so the camera ignores the dark theme.
    return (
      <ColorSchemeContext value="light">
        <CameraGate header={header} Camera={SelfieCamera} onCaptured={onPhotosChange} />
      </ColorSchemeContext>
    );
  }

  return (
    <PhotoPreview
      header={header}
      title={t('verification.selfie.preview.title')}
      message={t('verification.selfie.preview.message')}
      onAccept={onContinue}
      onRetake={() => onPhotosChange([])}
    >
      <SelfieStills photos={photos} />
    </PhotoPreview>
  );
};

export default SelfieStep;
