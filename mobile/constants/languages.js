export const FALLBACK_LANGUAGE = 'en';

// Each entry is written in its own language, so that a user can find it from any other one.
export const LANGUAGES = [
  { code: 'am', name: 'አማርኛ', greeting: 'እንኳን ደህና መጡ', monogram: 'አ' },
  { code: 'om', name: 'Afaan Oromoo', greeting: 'Baga nagaan dhuftan', monogram: 'Aa' },
  { code: 'ti', name: 'ትግርኛ', greeting: 'እንቋዕ ብደሓን መጻእኩም', monogram: 'ት' },
  { code: 'en', name: 'English', greeting: 'Welcome', monogram: 'En' },
];
