import { act, screen, waitFor } from '@testing-library/react-native';

import AppLock from '../../../components/app-lock/app-lock';
import Sheet from '../../../components/ui/sheet';
import ReportScreen from '../../../screens/safety/report-screen';
import { usePreferencesStore } from '../../../stores/preferences-store';
import { advanceTime } from '../../support/clock';
import { createFakePlatform } from '../../support/fake-platform';
import { getButton } from '../../support/interactions';
import { setAppState } from '../../support/mock-app-state';
import { renderScreen } from '../../support/render-screen';

const LOCK_TITLE = 'Wabi is locked';
const FIELD_LABEL = 'What happened?';
const MINUTE_MS = 60_000;

/** Renders a form below the lock. `results` are those of the first prompts; later ones cancel. */
const renderLock = async ({ results = [], isEnabled = true, children, ...options } = {}) => {
  usePreferencesStore.setState({ isAppLockEnabled: isEnabled });
  const platform = createFakePlatform();
  platform.biometrics.authenticate.mockResolvedValue('cancelled');
  results.forEach((result) => platform.biometrics.authenticate.mockResolvedValueOnce(result));

  const LockedForm = (props) => (
    <AppLock>
      <ReportScreen {...props} />
      {children}
    </AppLock>
  );
  const rendered = await renderScreen(LockedForm, { params: {}, platform, ...options });
  await advanceTime(0);
  return rendered;
};

const renderUnlocked = (options) => renderLock({ results: ['success'], ...options });

const leaveAndReturn = async ({ durationMs = 0, appState = 'background' } = {}) => {
  await setAppState(appState);
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
};

describe('at launch', () => {
  it('hides the content until the user authenticates', async () => {
    await renderLock();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryByLabelText(FIELD_LABEL)).toBeNull();
  });

  it('unlocks when the automatic prompt succeeds', async () => {
    await renderUnlocked();

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it.each([
    ['disabled', { isEnabled: false }],
    ['nobody is signed in', { me: null }],
  ])('does not lock when %s', async (_, options) => {
    await renderLock(options);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it.each([true, false])('sets the app switcher cover to the setting %s', async (isEnabled) => {
    const { platform } = await renderLock({ isEnabled });

    expect(platform.appSwitcher.setCoverEnabled).toHaveBeenLastCalledWith(isEnabled);
  });
});

describe('while locked', () => {
  it('prompts again on Unlock', async () => {
    const { user } = await renderLock({ results: ['cancelled', 'success'] });

    await user.press(getButton('Unlock'));

    await waitFor(() => expect(screen.queryByText(LOCK_TITLE)).toBeNull());
  });

  it('reports a failed authentication', async () => {
    await renderLock({ results: ['failed'] });

    expect(screen.getByRole('alert')).toHaveTextContent(/We could not confirm that it is you/);
  });

  it('turns itself off when the device no longer has a screen lock', async () => {
    await renderLock({ results: ['unavailable'] });

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
    expect(usePreferencesStore.getState().isAppLockEnabled).toBe(false);
  });

  it('dials the police without authentication', async () => {
    const { user, platform } = await renderLock();

    await user.press(getButton('Police 991'));

    expect(platform.system.dialNumber).toHaveBeenCalledWith('991');
  });

  it('says that the device has no dialler', async () => {
    const { user, platform } = await renderLock();
    platform.system.dialNumber.mockResolvedValue(false);

    await user.press(getButton('Police 991'));

    expect(screen.getByRole('alert')).toHaveTextContent(/This device cannot call/);
  });

  it.each(['inactive', 'background'])(
    'does not repeat a prompt that made the app %s',
    async (appState) => {
      const { platform } = await renderLock();
      platform.systemPrompt.isOpen.mockReturnValue(true);

      await leaveAndReturn({ appState });

      expect(platform.biometrics.authenticate).toHaveBeenCalledTimes(1);
    },
  );

  it('stays unlocked when a slow passcode entry succeeds before the app is active', async () => {
    let resolvePrompt;
    const prompt = new Promise((resolve) => (resolvePrompt = resolve));
    const { platform } = await renderLock({ results: [prompt] });
    platform.systemPrompt.isOpen.mockReturnValue(true);
    await setAppState('background');
    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);

    await act(async () => resolvePrompt('success'));
    await setAppState('active');

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });
});

describe('on return', () => {
  it('locks and prompts after the background', async () => {
    const { platform } = await renderUnlocked();

    await leaveAndReturn();

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(platform.biometrics.authenticate).toHaveBeenCalledTimes(2);
  });

  it('does not lock after the inactive state', async () => {
    await renderUnlocked();

    await leaveAndReturn({ appState: 'inactive' });

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('does not lock after a minute in a picker', async () => {
    const { platform } = await renderUnlocked();
    platform.systemPrompt.isOpen.mockReturnValue(true);

    await leaveAndReturn({ durationMs: MINUTE_MS });

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it.each([
    ['stayed open for 3 minutes', 3 * MINUTE_MS],
    ['was open while the clock was set back', -MINUTE_MS],
  ])('locks when a picker %s', async (_, durationMs) => {
    const { platform } = await renderUnlocked();
    platform.systemPrompt.isOpen.mockReturnValue(true);

    await leaveAndReturn({ durationMs });

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('keeps the input of a form', async () => {
    const { user } = await renderLock({ results: ['success', 'success'] });
    await user.paste(screen.getByLabelText(FIELD_LABEL), 'Half a sentence');

    await leaveAndReturn();

    expect(await screen.findByLabelText(FIELD_LABEL)).toHaveDisplayValue('Half a sentence');
  });

  it('hides an open sheet', async () => {
    await renderUnlocked({ children: <Sheet visible title="Open sheet" /> });

    await leaveAndReturn();

    expect(screen.queryByText('Open sheet', { includeHiddenElements: true })).toBeNull();
  });
});
