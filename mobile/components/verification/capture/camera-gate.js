import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCameraPermission } from '../../../hooks/use-camera-permission';
import { ColorSchemeContext } from '../../../hooks/use-theme';
import { usePlatform } from '../../../platform/platform-context';
import Button from '../../ui/button';
import EmptyState from '../../ui/empty-state';
import Screen from '../../ui/screen';

const CameraProblem = ({ header, problem, ...buttonProps }) => {
  const { t } = useTranslation();

  return (
    <Screen
      scrollable
      background="surface"
      header={header}
      footer={<Button label={t(`verification.camera.${problem}.action`)} {...buttonProps} />}
    >
      <EmptyState
        large
        illustration={problem === 'failed' ? 'cameraFailed' : 'cameraDenied'}
        title={t(`verification.camera.${problem}.title`)}
        message={t(`verification.camera.${problem}.message`)}
      />
    </Screen>
  );
};

/** Renders the component `Camera` while the camera is permitted and working, or else the remedy. */
const CameraGate = ({ header, Camera, colorScheme, onCaptured }) => {
  const { system } = usePlatform();
  const { permission, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);

  if (!permission) return <Screen background="surface" header={header} />;
  if (permission.status !== 'granted') {
    return permission.canAskAgain ? (
      <CameraProblem header={header} problem="denied" icon="camera" onPress={requestPermission} />
    ) : (
      <CameraProblem
        header={header}
        problem="blocked"
        icon="settings"
        onPress={() => system.openSettings()}
      />
    );
  }
  if (hasFailed) {
    return (
      <CameraProblem
        header={header}
        problem="failed"
        icon="refresh"
        onPress={() => setHasFailed(false)}
      />
    );
  }

  return (
    <ColorSchemeContext value={colorScheme}>
      <Camera header={header} onCaptured={onCaptured} onError={() => setHasFailed(true)} />
    </ColorSchemeContext>
  );
};

export default CameraGate;
