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
  usePlainWall: 'square',
  faceLight: 'bulb',
  holdStill: 'hand-left',
  wipeLens: 'sparkles',
  awaitVibration: 'eye-off',
  removeGlasses: 'glasses',
  turnHead: 'arrow-redo',
  useOwnId: 'id-card',
};

const RECORD_REJECTION = { illustration: 'idRecordRejected', isAboutPhotos: false };
const CARD_REJECTION = { illustration: 'cardRejected', isAboutPhotos: true };
const SELFIE_REJECTION = { illustration: 'selfieRejected', isAboutPhotos: true };

/** The advice for each `RejectionReason` of the API. `tips` are keys of TIP_ICONS. */
export const REJECTIONS = {
  id_not_found: { ...RECORD_REJECTION, tips: ['checkNumber', 'visitFayda'] },
  id_inactive: { ...RECORD_REJECTION, tips: ['visitFayda', 'checkNumber'] },
  dob_mismatch: { ...RECORD_REJECTION, tips: ['checkDate', 'checkCalendar'] },
  issuer_phone_missing: { ...RECORD_REJECTION, tips: ['visitFayda'] },
  id_already_registered: {
    ...RECORD_REJECTION,
    tips: ['useOldNumber', 'contactSupport'],
    needsSupport: true,
  },
  id_photo_unreadable: { ...CARD_REJECTION, tips: ['useDaylight', 'layCardFlat'] },
  face_not_found: { ...SELFIE_REJECTION, tips: ['fillOval', 'showFace'] },
  multiple_faces: { ...SELFIE_REJECTION, tips: ['beAlone', 'usePlainWall'] },
  selfie_too_dark: { ...SELFIE_REJECTION, tips: ['useDaylight', 'faceLight'] },
  selfie_blurry: { ...SELFIE_REJECTION, tips: ['holdStill', 'wipeLens'] },
  blink_not_detected: { ...SELFIE_REJECTION, tips: ['awaitVibration', 'removeGlasses'] },
  head_turn_not_detected: { ...SELFIE_REJECTION, tips: ['turnHead', 'holdStill'] },
  face_mismatch: { ...SELFIE_REJECTION, tips: ['useOwnId', 'showFace'] },
  unknown: { ...CARD_REJECTION, tips: ['useOwnId', 'useDaylight'] },
};
