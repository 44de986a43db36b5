export const SERVICE_TONES = {
  cooking: 'orange',
  childcare: 'pink',
  eldercare: 'violet',
  cleaning: 'teal',
  laundry: 'blue',
  other: 'neutral',
};

export const SERVICES = Object.keys(SERVICE_TONES);
