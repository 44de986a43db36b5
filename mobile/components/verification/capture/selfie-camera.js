import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import PoseTracker from './pose-tracker';
import Prompt from './prompt';
import SelfieOval from './selfie-oval';
import { SELFIE_POSES } from '../../../constants/verification';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import { useSelfieSequence } from '../../../hooks/use-selfie-sequence';
import { usePlatform } from '../../../platform/platform-context';
import Button from '../../ui/button';
import Screen from '../../ui/screen';

const getPromptName = ({ state, countdown }) => {
  if (countdown) return SELFIE_POSES[countdown.poseIndex].name;
  return state === 'failed' || state === 'interrupted' ? state : 'ready';
};

const SelfieCamera = ({ header, onCaptured, onError }) => {
  const { t } = useTranslation();
  const { camera } = usePlatform();
  const isShortWindow = useIsShortWindow();
  const { cameraProps, state, countdown, startCapture, stopCapture } =
    useSelfieSequence(onCaptured);
  const promptName = getPromptName({ state, countdown });

  return (
    <Screen
      background="surface"
      header={header}
      footer={
        state === 'capturing' ? (
          <Button variant="secondary" label={t('verification.selfie.stop')} onPress={stopCapture} />
        ) : (
          <Button
            icon="play"
            label={t('verification.selfie.start')}
            loading={state === 'starting'}
            onPress={startCapture}
          />
        )
      }
      contentStyle={[styles.content, isShortWindow && styles.shortContent]}
    >
      <SelfieOval countdown={countdown}>
        <camera.View {...cameraProps} facing="front" onError={onError} style={styles.camera} />
      </SelfieOval>
      <Prompt
        title={t(`verification.selfie.prompts.${promptName}.title`)}
        message={t(`verification.selfie.prompts.${promptName}.message`)}
        isError={state === 'failed'}
        style={isShortWindow ? styles.shortPrompt : styles.prompt}
      />
      <PoseTracker currentIndex={countdown?.poseIndex} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  camera: { flex: 1 },
  content: { justifyContent: 'center' },
  shortContent: { paddingBottom: 0 },
  // Room for a message of two lines, so that the oval keeps its size from pose to pose.
  prompt: { minHeight: 92 },
  shortPrompt: { minHeight: 76 },
});

export default SelfieCamera;
