import { createFakePlatform } from './fake-platform';

/** Returns a `VerificationStatus`: by default that of a user who has never submitted. */
export const createStatus = (overrides) => ({
  result: null,
  reason: null,
  submittedAt: null,
  remainingAttempts: 3,
  retryAt: null,
  requiresIssuerCode: false,
  maskedIssuerPhone: null,
  isAwaitingModerator: false,
  isIssuerAvailable: true,
  ...overrides,
});

export const createPendingStatus = (overrides) =>
  createStatus({
    result: 'pending',
    submittedAt: new Date().toISOString(),
    remainingAttempts: 2,
    ...overrides,
  });

export const createRejectedStatus = (overrides) =>
  createPendingStatus({ result: 'fail', reason: 'face_mismatch', ...overrides });

export const createPassedStatus = () => createPendingStatus({ result: 'pass' });

export const createIssuerCodeStatus = (overrides) =>
  createPendingStatus({ requiresIssuerCode: true, maskedIssuerPhone: 'XXXXXXX567', ...overrides });

/** Returns a fake platform, and the set of the files that its camera and encoder have left. */
export const createFileTrackingPlatform = () => {
  const platform = createFakePlatform();
  const { camera, images } = platform;
  const fileUris = new Set();
  const writeFile = (uri, fields) => {
    fileUris.add(uri);
    return { uri, ...fields };
  };

  camera.takePhoto.mockImplementation(async () =>
    writeFile(`file:///still-${camera.takePhoto.mock.calls.length}`, { width: 3000, height: 4000 }),
  );
  images.encodeJpeg.mockImplementation(async ({ uri }) =>
    writeFile(`${uri}.jpg`, { byteSize: 40_000 }),
  );
  images.deleteFile.mockImplementation(async (uri) => fileUris.delete(uri));
  // Node's FormData converts a part to a string, so a URI keeps it recognisable.
  images.createUploadPart.mockImplementation(async ({ uri }) => uri);
  return { platform, fileUris };
};
