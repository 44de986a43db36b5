import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import Overlay from '../../../components/ui/overlay';
import Sheet from '../../../components/ui/sheet';
import Toast from '../../../components/ui/toast';
import { DURATIONS_MS } from '../../../constants/theme';
import { navigationRef } from '../../../navigation/navigation-ref';
import { showErrorToast, showToast } from '../../../stores/toast-store';
import { advanceTime } from '../../support/clock';
import { renderScreen } from '../../support/render-screen';

const TOAST_DURATION_MS = 4000;
const TRANSITION_MS = DURATIONS_MS.medium;

const Sheets = ({ route }) =>
  ['Filters', 'Distance'].map((title) => (
    <Sheet key={title} title={title} visible={route.params.openTitles.includes(title)} />
  ));

const renderSheets = (openTitles = []) => renderScreen(Sheets, { params: { openTitles } });

const setOpenSheets = (openTitles) => act(async () => navigationRef.setParams({ openTitles }));

const showSavedToast = () => act(async () => showToast('Saved'));

const getOverlay = (title) =>
  screen.UNSAFE_getAllByType(Overlay).find((overlay) => within(overlay).queryByText(title));

const getToastOpacity = () => getAnimatedStyle(screen.getByTestId('toast')).opacity;

it('shows only the latest toast', async () => {
  await renderSheets();
  await showSavedToast();

  await act(async () => showErrorToast('Not sent'));

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('hides a toast when its timer expires', async () => {
  await renderSheets();
  await showSavedToast();

  await advanceTime(TOAST_DURATION_MS);

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('restarts the entrance for the next toast', async () => {
  await renderSheets();
  await showSavedToast();
  await advanceTime(TOAST_DURATION_MS);

  await showSavedToast();

  expect(getToastOpacity()).toBe(0);
});

it('does not intercept touches above a sheet', async () => {
  await renderSheets(['Filters']);

  await showSavedToast();

  const container = screen.UNSAFE_getByType(Toast).find((node) => node.type === 'View');
  expect(container).toHaveStyle({ pointerEvents: 'none' });
});

it('draws the toast in the overlay of the sheet that opened last', async () => {
  await renderSheets(['Distance']);
  await setOpenSheets(['Distance', 'Filters']);

  await showSavedToast();

  expect(within(getOverlay('Filters')).getByText('Saved')).toBeOnTheScreen();
});

it('continues the entrance when a closing sheet unmounts', async () => {
  await renderSheets(['Filters']);
  await setOpenSheets([]);
  await advanceTime(TRANSITION_MS / 2);
  await showSavedToast();

  await advanceTime(TRANSITION_MS / 2);

  expect(screen.UNSAFE_queryByType(Overlay)).toBeNull();
  expect(getToastOpacity()).toBeGreaterThan(0);
  expect(getToastOpacity()).toBeLessThan(1);
});

describe.each([
  ['a sheet opens', [], ['Filters']],
  ['a sheet closes', ['Filters'], []],
  ['a second sheet opens', ['Filters'], ['Filters', 'Distance']],
  ['a sheet replaces another', ['Filters'], ['Distance']],
])('when %s', (_, initialTitles, nextTitles) => {
  const SHEET_DELAY_MS = 1000;

  beforeEach(async () => {
    await renderSheets(initialTitles);
    await showSavedToast();
    await advanceTime(SHEET_DELAY_MS);
    await setOpenSheets(nextTitles);
    await advanceTime(TRANSITION_MS);
  });

  it('draws the toast once', () => {
    expect(screen.getAllByText('Saved', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('announces the toast once', () => {
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Saved']]);
  });

  it('does not restart the timer', async () => {
    await advanceTime(TOAST_DURATION_MS - SHEET_DELAY_MS - TRANSITION_MS);

    expect(screen.queryByText('Saved', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

it('does not replay the entrance when a sheet opens', async () => {
  await renderSheets();
  await showSavedToast();
  await advanceTime(TOAST_DURATION_MS / 2);

  await setOpenSheets(['Filters']);

  expect(getToastOpacity()).toBe(1);
});
