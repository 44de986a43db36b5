const FIRST_MEETING = { illustration: 'firstMeeting', icon: 'cafe', tone: 'orange' };
const DOCUMENTS = { illustration: 'keepIdAndPhone', icon: 'id-card', tone: 'violet' };
const FEES = { illustration: 'noFees', icon: 'cash', tone: 'teal' };
const TREATMENT = { illustration: 'fairTreatment', icon: 'heart', tone: 'pink' };

/** `points` maps the translation key of each point to its icon. */
export const SAFETY_TIPS = {
  helperMeeting: {
    ...FIRST_MEETING,
    points: { location: 'sunny', companion: 'people', identity: 'person-circle', leave: 'walk' },
  },
  familyMeeting: {
    ...FIRST_MEETING,
    points: { location: 'sunny', references: 'call', trial: 'home' },
  },
  terms: {
    illustration: 'agreeTerms',
    icon: 'document-text',
    tone: 'blue',
    points: { wage: 'cash', hours: 'time', lodging: 'bed', contract: 'create' },
  },
  helperDocuments: {
    ...DOCUMENTS,
    points: { original: 'id-card', phone: 'phone-portrait', code: 'key' },
    helpLineId: 'police',
  },
  familyDocuments: {
    ...DOCUMENTS,
    points: { compare: 'eye', original: 'id-card', badge: 'shield-checkmark' },
  },
  helperFees: { ...FEES, points: { free: 'gift', payment: 'hand-left', report: 'flag' } },
  familyFees: { ...FEES, points: { free: 'gift', payment: 'hand-left', code: 'key' } },
  workAbroad: {
    illustration: 'workAbroad',
    icon: 'airplane',
    tone: 'warning',
    points: { offer: 'flag', agency: 'business', passport: 'document-lock' },
    helpLineId: 'trafficking',
  },
  helperTreatment: {
    ...TREATMENT,
    points: { conditions: 'cash', abuse: 'hand-left', leave: 'walk' },
    helpLineId: 'women',
  },
  familyTreatment: {
    ...TREATMENT,
    points: { wage: 'cash', conditions: 'bed', abuse: 'hand-left' },
  },
  minimumAge: {
    illustration: 'minimumAge',
    icon: 'school',
    tone: 'primary',
    points: { rule: 'shield-checkmark', substitute: 'hand-left', report: 'flag' },
    helpLineId: 'police',
  },
};

export const TIP_IDS_BY_ROLE = {
  helper: [
    'helperMeeting',
    'terms',
    'helperDocuments',
    'helperFees',
    'workAbroad',
    'helperTreatment',
    'minimumAge',
  ],
  family: [
    'familyMeeting',
    'terms',
    'familyDocuments',
    'familyFees',
    'familyTreatment',
    'minimumAge',
  ],
};
