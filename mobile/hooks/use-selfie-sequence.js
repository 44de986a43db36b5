import { useState } from 'react';
import { Vibration } from 'react-native';

import { useCapture } from './use-capture';
import { SELFIE_FORMAT, SELFIE_POSES } from '../constants/verification';

const SECOND_MS = 1000;
const VIBRATION_MS = 400;
// The camera view has the proportions of the still, so only its aspect ratio matters.
const VIEW_SIZE = { width: SELFIE_FORMAT.aspectRatio, height: 1 };

/** Counts down to each pose and takes its still. `countdown` is null unless the sequence runs. */
export const useSelfieSequence = (onCaptured) => {
  const { startCapture, ...capture } = useCapture({ format: SELFIE_FORMAT, onCaptured });
  const [countdown, setCountdown] = useState(null);

  const runSequence = async ({ waitForDuration, takeStill }) => {
    for (const [poseIndex, pose] of SELFIE_POSES.entries()) {
      try {
        for (let seconds = pose.countdownSeconds; seconds > 0; seconds -= 1) {
          setCountdown({ poseIndex, remainingSeconds: seconds });
          await waitForDuration(SECOND_MS);
        }
        setCountdown({ poseIndex, remainingSeconds: 0 });
        await takeStill({ view: VIEW_SIZE, frame: VIEW_SIZE });
      } finally {
        // Also after a failure, which a user with closed eyes would miss.
        // expo-haptics is no substitute: iOS mutes it while the camera is on.
        if (pose.endsWithVibration) Vibration.vibrate(VIBRATION_MS);
      }
    }
  };

  return {
    ...capture,
    countdown: capture.state === 'capturing' ? countdown : null,
    startCapture: () => {
      startCapture(runSequence);
    },
  };
};
