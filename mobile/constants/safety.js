export const MAX_REPORT_DETAILS_LENGTH = 1000;

export const REPORT_REASONS = {
  harassment: { icon: 'hand-left', tone: 'pink' },
  fraud: { icon: 'cash', tone: 'teal' },
  unsafe: { icon: 'warning', tone: 'orange' },
  fake_profile: { icon: 'person-remove', tone: 'violet' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};

export const REPORT_STATE_TONES = { open: 'warning', actioned: 'primary', dismissed: 'neutral' };

/** An operator must confirm each number before a release. */
export const HELP_LINES = {
  police: { number: '991', icon: 'shield', tone: 'blue' },
  fire: { number: '939', icon: 'flame', tone: 'orange' },
  ambulance: { number: '907', icon: 'medkit', tone: 'danger' },
  women: { number: '7711', icon: 'woman', tone: 'pink' },
  trafficking: { number: '8797', icon: 'airplane', tone: 'violet' },
};

export const HELP_LINE_IDS_BY_GROUP = {
  emergency: ['police', 'fire', 'ambulance'],
  advice: ['women', 'trafficking'],
};
