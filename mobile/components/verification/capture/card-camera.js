import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import CardFrame from './card-frame';
import Prompt from './prompt';
import ShutterButton from './shutter-button';
import { SPACING } from '../../../constants/theme';
import { CARD_FORMAT } from '../../../constants/verification';
import { useCapture } from '../../../hooks/use-capture';
import { useIsShortWindow } from '../../../hooks/use-is-short-window';
import { usePlatform } from '../../../platform/platform-context';
import FontScaleLimit from '../../ui/font-scale-limit';
import IconButton from '../../ui/icon-button';
import Pill from '../../ui/pill';
import Screen from '../../ui/screen';

const FRAME_WIDTH_FRACTION = 0.88;

const CardCamera = ({ header, onCaptured, onError }) => {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const { camera } = usePlatform();
  const { cameraProps, state, startCapture } = useCapture({ format: CARD_FORMAT, onCaptured });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [view, setView] = useState(useWindowDimensions());
  const frameWidth = view.width * FRAME_WIDTH_FRACTION;
  const frame = { width: frameWidth, height: frameWidth / CARD_FORMAT.aspectRatio };
  const promptName = state === 'failed' ? 'failed' : 'ready';

  return (
    <Screen padded={false} background="surface" header={header}>
      <View onLayout={(event) => setView(event.nativeEvent.layout)} style={styles.viewfinder}>
        <camera.View
          {...cameraProps}
          facing="back"
          isTorchOn={isTorchOn}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        <CardFrame view={view} frame={frame} />
        <Prompt
          title={t(`verification.card.prompts.${promptName}.title`)}
          message={t(`verification.card.prompts.${promptName}.message`)}
          isError={state === 'failed'}
          style={styles.prompt}
        />
        <View style={{ height: frame.height }} />
        <View style={styles.hints}>
          <FontScaleLimit>
            <Pill icon="sunny" label={t('verification.card.hints.light')} />
            <Pill icon="scan" label={t('verification.card.hints.corners')} />
            {!isShortWindow && <Pill icon="hand-left" label={t('verification.card.hints.still')} />}
          </FontScaleLimit>
        </View>
      </View>
      <View style={styles.controls}>
        <View style={styles.controlSlot} />
        <ShutterButton
          label={t('verification.card.takePhoto')}
          loading={state === 'starting' || state === 'capturing'}
          onPress={() => startCapture(({ takeStill }) => takeStill({ view, frame }))}
        />
        <View style={styles.controlSlot}>
          <IconButton
            role="switch"
            aria-checked={isTorchOn}
            variant={isTorchOn ? 'primary' : 'filled'}
            icon="flashlight"
            label={t('verification.card.torch')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  // The prompt and the hints share the remaining height equally, around the centred frame.
  prompt: { flex: 1, justifyContent: 'flex-end', padding: SPACING.lg },
  hints: {
    alignContent: 'flex-start',
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  controls: { alignItems: 'center', flexDirection: 'row', paddingVertical: SPACING.lg },
  controlSlot: { alignItems: 'center', flex: 1 },
});

export default CardCamera;
