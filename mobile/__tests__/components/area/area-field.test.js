import { fireEventAsync, screen } from '@testing-library/react-native';

import AreaField from '../../../components/area/area-field';
import { createFakePlatform } from '../../support/fake-platform';
import { getButton, pressButtons } from '../../support/interactions';
import { renderForm } from '../../support/render-form';

const NO_AREA = { areaName: null, lat: null, lng: null };
const NEAR_KIRKOS = { lat: 8.99, lng: 38.79 };
const NEAR_ADAMA = { lat: 8.54, lng: 39.28 };
const NAIROBI = { lat: -1.29, lng: 36.82 };
const CONFIRM_LABEL = 'Yes, use this area';

const renderField = async ({
  defaultValues = NO_AREA,
  location = { status: 'located', coordinates: NEAR_KIRKOS },
  isMapAvailable = true,
} = {}) => {
  const platform = createFakePlatform();
  platform.location.getCurrentCoordinates.mockResolvedValue(location);
  platform.map.isAvailable = isMapAvailable;
  return renderForm(AreaField, { defaultValues, platform });
};

const movePin = (coordinates) =>
  fireEventAsync(screen.getByTestId('map-view'), 'change', coordinates);

describe('the area list', () => {
  it('sets the name and the centre of the chosen area', async () => {
    const { submitForm } = await renderField();

    await pressButtons('Area', 'Hawassa');

    expect(await submitForm()).toEqual({ areaName: 'Hawassa', lat: 7.062, lng: 38.476 });
  });

  it('stores the English name in another language', async () => {
    const { user, submitForm } = await renderForm(AreaField, {
      defaultValues: NO_AREA,
      language: 'om',
    });

    await user.press(getButton('Naannoo'));
    await user.press(getButton('Boolee'));

    expect(await submitForm()).toMatchObject({ areaName: 'Bole' });
  });

  it('keeps the coordinates when the current area is chosen again', async () => {
    const defaultValues = { areaName: 'Bole', ...NEAR_KIRKOS };
    const { user, submitForm } = await renderField({ defaultValues });
    await pressButtons('Area');

    await user.press(screen.getByRole('button', { name: 'Bole', selected: true }));

    expect(await submitForm()).toEqual(defaultValues);
  });
});

describe('Use my location', () => {
  it('suggests the nearest area', async () => {
    const { submitForm } = await renderField();

    await pressButtons('Use my location', CONFIRM_LABEL);

    expect(await submitForm()).toEqual({ areaName: 'Kirkos', ...NEAR_KIRKOS });
  });

  it('sets no area until the suggestion is confirmed', async () => {
    const { submitForm } = await renderField();

    await pressButtons('Use my location', 'Close');
    await submitForm();

    expect(screen.getByText('Choose your area.')).toBeOnTheScreen();
  });

  it.each([
    ['keeps the pin for a neighbouring', 'Bole', NEAR_KIRKOS],
    ['moves the pin to a distant', 'Gondar', { lat: 12.6, lng: 37.467 }],
  ])('%s area that replaces the suggestion', async (_, areaName, expectedCoordinates) => {
    const { submitForm } = await renderField();

    await pressButtons('Use my location', 'Area name', areaName, CONFIRM_LABEL);

    expect(await submitForm()).toEqual({ areaName, ...expectedCoordinates });
  });

  it.each([
    [{ status: 'denied' }, 'Wabi is not allowed to see your location.'],
    [{ status: 'unavailable' }, 'We could not find where you are.'],
    [{ status: 'located', coordinates: NAIROBI }, 'You seem to be outside Ethiopia.'],
  ])('explains the result %j', async (location, reason) => {
    await renderField({ location });

    await pressButtons('Use my location');

    expect(
      screen.getByText(`${reason} Place the pin on the map, or choose from the list.`),
    ).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('places the pin by hand when location is denied', async () => {
    const { submitForm } = await renderField({ location: { status: 'denied' } });
    await pressButtons('Use my location', 'Map');

    await movePin(NEAR_ADAMA);
    await pressButtons(CONFIRM_LABEL);

    expect(await submitForm()).toEqual({ areaName: 'Adama', ...NEAR_ADAMA });
  });

  it('cannot confirm a pin outside Ethiopia', async () => {
    await renderField();
    await pressButtons('Map');

    await movePin(NAIROBI);

    expect(getButton(CONFIRM_LABEL)).toBeDisabled();
  });

  it('is never mounted when it is unavailable', async () => {
    await renderField({ isMapAvailable: false });

    await pressButtons('Use my location');

    expect(getButton(CONFIRM_LABEL)).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
    expect(screen.queryByTestId('map-view')).not.toBeOnTheScreen();
  });
});

describe('a typed area name', () => {
  it('stays when the pin moves', async () => {
    const { user, submitForm } = await renderField();
    await pressButtons('Map', 'Type another name');
    await user.paste(screen.getByLabelText('Area name'), 'Wonji');

    await movePin(NEAR_ADAMA);
    await pressButtons(CONFIRM_LABEL);

    expect(await submitForm()).toEqual({ areaName: 'Wonji', ...NEAR_ADAMA });
  });

  it('must not contain a phone number', async () => {
    const { user } = await renderField();
    await pressButtons('Map', 'Type another name');
    await user.paste(screen.getByLabelText('Area name'), 'Bole 0911234567');

    await pressButtons(CONFIRM_LABEL);

    expect(screen.getByText(/Remove the phone number/)).toBeOnTheScreen();
  });
});
