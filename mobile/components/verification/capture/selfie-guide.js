import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import PoseGrid from './pose-grid';
import Prompt from './prompt';
import { SPACING } from '../../../constants/theme';
import { PALETTE } from '../../illustrations/palette';
import { Woman } from '../../illustrations/parts/people';
import { Stroke } from '../../illustrations/parts/primitives';
import Banner from '../../ui/banner';
import Button from '../../ui/button';
import Screen from '../../ui/screen';

const VIBRATION_PATH = 'M-25.5-4l-3 4 3 4-3 4 3 4M25.5-16l3 4-3 4 3 4-3 4';

const renderPosePicture = (poseName) => (
  <Svg
    aria-hidden
    width="100%"
    height="100%"
    viewBox="-32 -28 64 59"
    preserveAspectRatio="xMidYMax meet"
  >
    <Woman areEyesClosed={poseName === 'closeEyes'} isHeadTurned={poseName === 'turnHead'} />
    {poseName === 'openEyes' && <Stroke d={VIBRATION_PATH} color={PALETTE.ochre} width={1.6} />}
  </Svg>
);

const SelfieGuide = ({ header, onContinue }) => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      background="surface"
      header={header}
      footer={
        <Button icon="camera" label={t('verification.selfie.guide.action')} onPress={onContinue} />
      }
      contentStyle={styles.content}
    >
      <Prompt
        title={t('verification.selfie.guide.title')}
        message={t('verification.selfie.guide.message')}
      />
      <PoseGrid renderPicture={renderPosePicture} />
      <Banner tone="neutral" icon="glasses" message={t('verification.selfie.guide.glasses')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, justifyContent: 'center' },
});

export default SelfieGuide;
