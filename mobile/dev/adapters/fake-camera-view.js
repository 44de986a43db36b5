import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

import { isUnavailable } from '../preview-options';
import { renderScene } from './fake-images';
import { createSceneUri, ID_CARD_SCENE, PORTRAIT_SCENE } from './scenes';

const PHOTO_SCALE = 4;
const SCENE_STYLE = { position: 'absolute', width: '100%', height: '100%' };

const FakeCameraView = ({ ref, facing, onReady, onError, style }) => {
  const sceneRef = useRef(null);
  const scene = facing === 'front' ? PORTRAIT_SCENE : ID_CARD_SCENE;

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
