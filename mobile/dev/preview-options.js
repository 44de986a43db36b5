const query = new URLSearchParams(window.location.search);
const apiPort = query.get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT ?? 8000;

const getList = (name) => query.get(name)?.split(',') ?? [];

export const apiUrl = `http://${window.location.hostname}:${apiPort}`;

/** `?denied=camera,location,photos,notifications,biometrics` simulates the user's refusal. */
export const isDenied = (feature) => getList('denied').includes(feature);

/** With `?canAskAgain=true`, the refusal is not permanent. */
export const canAskAgain = query.has('canAskAgain');

/** `?unavailable=camera,location,map,biometrics` simulates a device without the feature. */
export const isUnavailable = (feature) => getList('unavailable').includes(feature);

/** `?fontScale=1.5` simulates a larger system font. */
export const fontScale = Number(query.get('fontScale') ?? 1);

/** `?keyboard=true` simulates a keyboard that covers the app while a field has the focus. */
export const hasKeyboard = query.has('keyboard');

/** `?signInAs=<E.164 phone>&language=am` apply to one launch, so a reload keeps later changes. */
export const consumeLaunchOptions = () => {
  const launchOptions = { signInAs: query.get('signInAs'), language: query.get('language') };
  Object.keys(launchOptions).forEach((name) => query.delete(name));
  window.history.replaceState(null, '', `?${query}`);
  return launchOptions;
};
