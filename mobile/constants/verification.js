/** In the order in which the server expects the stills. */
export const SELFIE_POSES = [
  { name: 'lookAhead', countdownSeconds: 3 },
  // The longest prompt, and it has to be read before the eyes close.
  { name: 'closeEyes', countdownSeconds: 4, endsWithVibration: true },
  { name: 'openEyes', countdownSeconds: 2 },
  { name: 'turnHead', countdownSeconds: 3 },
];

// One card and four stills add up to at most 400 KB.
export const CARD_FORMAT = { aspectRatio: 1.55, maxWidth: 1280, maxByteSize: 180_000 };
export const SELFIE_FORMAT = { aspectRatio: 3 / 4, maxWidth: 480, maxByteSize: 55_000 };

export const TIP_ICONS = {
  checkNumber: 'keypad',
  checkDate: 'id-card',
  checkCalendar: 'calendar',
  visitFayda: 'business',
  useOldNumber: 'call',
  contactSupport: 'help-buoy',
  useDaylight: 'sunny',
  layCardFlat: 'card',
  fillOval: 'scan',
  showFace: 'happy',
  beAlone: 'person',
  usePlainWall: 'image',
  faceLight: 'bulb',
  holdStill: 'hand-left',
  wipeLens: 'sparkles',
  awaitVibration: 'eye-off',
  removeGlasses: 'glasses',
  turnHead: 'arrow-redo',
  useOwnId: 'id-card',
};

/** The advice for each `RejectionReason` of the API. `tips` are keys of TIP_ICONS. */
export const REJECTIONS = {
  id_not_found: { illustration: 'idNotFound', tips: ['checkNumber', 'visitFayda'] },
  id_inactive: { illustration: 'idInactive', tips: ['visitFayda', 'checkNumber'] },
  dob_mismatch: { illustration: 'birthDateMismatch', tips: ['checkDate', 'checkCalendar'] },
  issuer_phone_missing: { illustration: 'issuerPhoneMissing', tips: ['visitFayda'] },
  id_already_registered: {
    illustration: 'idAlreadyRegistered',
    tips: ['useOldNumber', 'contactSupport'],
    needsSupport: true,
  },
  id_photo_unreadable: { illustration: 'cardRejected', tips: ['useDaylight', 'layCardFlat'] },
  face_not_found: { illustration: 'selfieTooFar', tips: ['fillOval', 'showFace'] },
  multiple_faces: { illustration: 'selfieWithTwoFaces', tips: ['beAlone', 'usePlainWall'] },
  selfie_too_dark: { illustration: 'selfieTooDark', tips: ['useDaylight', 'faceLight'] },
  selfie_blurry: { illustration: 'selfieBlurry', tips: ['holdStill', 'wipeLens'] },
  blink_not_detected: { illustration: 'selfieBlink', tips: ['awaitVibration', 'removeGlasses'] },
  head_turn_not_detected: { illustration: 'selfieHeadTurn', tips: ['turnHead', 'holdStill'] },
  face_mismatch: { illustration: 'faceMismatch', tips: ['useOwnId', 'showFace'] },
  unknown: { illustration: 'unknownRejection', tips: ['useOwnId', 'useDaylight'] },
};
