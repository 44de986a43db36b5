import { useEffect, useRef, useState } from 'react';

import { useAppStateChange } from './use-app-state-change';
import { usePlatform } from '../platform/platform-context';
import { compressPhoto, computeFrameCrop, deletePhotos } from '../utils/verification-photos';

const waitUnlessAborted = (durationMs, signal) =>
  new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, durationMs);
    signal.onabort = () => {
      clearTimeout(timeoutId);
      resolve();
    };
  });

/**
 * Runs a sequence of stills on the camera view that receives `cameraProps`. `onCaptured` gets all
 * of the photos; when the sequence fails or is interrupted, those already taken are deleted.
 * `state` is 'starting', 'ready', 'capturing', 'interrupted' or 'failed'.
 */
export const useCapture = ({ format, onCaptured }) => {
  const { images } = usePlatform();
  const cameraRef = useRef(null);
  const abortControllerRef = useRef(null);
  const [state, setState] = useState('starting');

  const stopCapture = () => abortControllerRef.current?.abort();

  useEffect(() => stopCapture, []);
  useAppStateChange((appState) => {
    if (appState !== 'active') stopCapture();
  });

  /** `runSequence` receives `waitForDuration(durationMs)` and `takeStill({view, frame})`. */
  const startCapture = async (runSequence) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const photos = [];

    const throwIfAborted = () => {
      if (signal.aborted) throw new Error('The capture was aborted');
    };
    const waitForDuration = async (durationMs) => {
      await waitUnlessAborted(durationMs, signal);
      throwIfAborted();
    };
    const takeStill = async ({ view, frame }) => {
      const photo = await cameraRef.current.takePhoto();
      const crop = computeFrameCrop({ photo, view, frame });
      photos.push(await compressPhoto(images, photo, { crop, ...format }));
      throwIfAborted();
    };

    setState('capturing');
    try {
      await runSequence({ waitForDuration, takeStill });
      onCaptured(photos);
    } catch {
      await deletePhotos(images, photos);
      setState(signal.aborted ? 'interrupted' : 'failed');
    }
  };

  // Android reports readiness again each time that the app returns to the foreground.
  const handleReady = () => setState((current) => (current === 'starting' ? 'ready' : current));

  return {
    cameraProps: { ref: cameraRef, onReady: handleReady },
    state,
    startCapture,
    stopCapture,
  };
};
