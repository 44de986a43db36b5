import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';

import { isUnavailable } from '../preview-options';
import { renderScene } from './fake-images';
import { createSceneUri, ID_CARD_SCENE, PORTRAIT_SCENE, SCENES_BY_POSE } from './scenes';
import { subscribeToClock } from '../../hooks/use-countdown';
import { i18n } from '../../locales';

const PHOTO_SCALE = 4;
const SCENE_STYLE = { position: 'absolute', width: '100%', height: '100%' };

/** The drawn person follows the prompt on the screen, as a user would. */
const getSelfieScene = () => {
  const headings = [...document.querySelectorAll('[role=heading]')].map((node) => node.textContent);
  const poseName = Object.keys(SCENES_BY_POSE).find((name) =>
    headings.includes(i18n.t(`verification.selfie.prompts.${name}.title`)),
  );
  return SCENES_BY_POSE[poseName] ?? PORTRAIT_SCENE;
};

const FakeCameraView = ({ ref, facing, onReady, onError, style }) => {
  const sceneRef = useRef(null);
  const selfieScene = useSyncExternalStore(subscribeToClock, getSelfieScene);
  const scene = facing === 'front' ? selfieScene : ID_CARD_SCENE;

  const startCamera = useEffectEvent(() => (isUnavailable('camera') ? onError?.() : onReady?.()));
  useEffect(() => {
    startCamera();
  }, []);

  useImperativeHandle(ref, () => ({
    takePhoto: () =>
      renderScene(scene, {
        width: sceneRef.current.clientWidth * PHOTO_SCALE,
        height: sceneRef.current.clientHeight * PHOTO_SCALE,
      }),
  }));

  return (
    <View style={style}>
      <img ref={sceneRef} src={createSceneUri(scene, SCENE_STYLE)} alt="" style={SCENE_STYLE} />
    </View>
  );
};

export default FakeCameraView;
