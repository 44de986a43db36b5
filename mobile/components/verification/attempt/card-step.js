import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import StepHeader from './step-header';
import { RADII } from '../../../constants/theme';
import { CARD_FORMAT } from '../../../constants/verification';
import CameraGate from '../capture/camera-gate';
import CapturedPhoto from '../capture/captured-photo';
import CardCamera from '../capture/card-camera';
import PhotoPreview from '../capture/photo-preview';

const CardStep = ({ photos, onPhotosChange, onContinue, onBack }) => {
  const { t } = useTranslation();
  const [photo] = photos;
  const header = <StepHeader step={2} title={t('verification.card.title')} onBack={onBack} />;

  if (!photo) {
    return (
      <CameraGate
        header={header}
        Camera={CardCamera}
        colorScheme="dark"
        onCaptured={onPhotosChange}
      />
    );
  }

  return (
    <PhotoPreview
      header={header}
      title={t('verification.card.preview.title')}
      message={t('verification.card.preview.message')}
      onAccept={onContinue}
      onRetake={() => onPhotosChange([])}
    >
      <CapturedPhoto photo={photo} label={t('verification.card.photo')} style={styles.photo} />
    </PhotoPreview>
  );
};

const styles = StyleSheet.create({
  photo: { aspectRatio: CARD_FORMAT.aspectRatio, borderRadius: RADII.lg, width: '100%' },
});

export default CardStep;
