import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import StepHeader from './step-header';
import CameraGate from '../capture/camera-gate';
import CapturedPhoto from '../capture/captured-photo';
import PhotoPreview from '../capture/photo-preview';
import PoseGrid from '../capture/pose-grid';
import SelfieCamera from '../capture/selfie-camera';
import SelfieGuide from '../capture/selfie-guide';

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
      <CameraGate
        header={header}
        Camera={SelfieCamera}
        colorScheme="light"
        onCaptured={onPhotosChange}
      />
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
      <PoseGrid
        renderPicture={(_, index) => (
          <CapturedPhoto photo={photos[index]} contentFit="cover" style={StyleSheet.absoluteFill} />
        )}
      />
    </PhotoPreview>
  );
};

export default SelfieStep;
