import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderApp, restartApp } from '@test/helpers/render-app';
import { fillStorage } from '@test/helpers/seeded-services';
import { advanceTime, pressButton, pressControl, selectOption } from '@test/helpers/user-actions';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
}));

beforeEach(() => getLocales.mockReturnValue([{ regionCode: 'US' }]));

async function renderSupport() {
  const services = await renderApp();
  await pressButton('Support');
  return services;
}

function listContactLabels() {
  return screen.queryAllByText(/^(Call|Text) [\d ]+$/).map(({ props }) => props.children);
}

describe('crisis lines', () => {
  it.each([
    ['US', ['Call 988', 'Text 988', 'Call 911']],
    ['CA', ['Call 988', 'Text 988', 'Call 911']],
    ['GB', ['Call 116 123', 'Call 999']],
    ['IE', ['Call 116 123', 'Call 112']],
    ['AU', ['Call 13 11 14', 'Call 000']],
    ['NZ', ['Call 1737', 'Text 1737', 'Call 111']],
  ])('shows the numbers of region %s one tap from Today', async (regionCode, expectedLabels) => {
    getLocales.mockReturnValue([{ regionCode }]);

    await renderSupport();

    expect(listContactLabels()).toEqual(expectedLabels);
  });

  it.each(['FR', null])('says that it has no line for region %s', async (regionCode) => {
    getLocales.mockReturnValue([{ regionCode }]);

    await renderSupport();

    expect(screen.getByText(/no crisis line for your region/)).toBeVisible();
    expect(listContactLabels()).toEqual([]);
  });

  it.each([
    ['Call 988', 'tel:988'],
    ['Text 988', 'sms:988'],
    ['Call 911', 'tel:911'],
  ])('"%s" opens %s', async (buttonName, expectedUrl) => {
    await renderSupport();

    await pressButton(buttonName);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it('gives the number when the phone cannot place the call', async () => {
    await renderSupport();
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    await pressButton('Call 988');

    expect(screen.getByText('Dial 988 from any phone')).toBeVisible();
  });

  it('keeps a selected region across a restart', async () => {
    const services = await renderSupport();
    await selectOption(/Numbers for/, 'Australia');

    await restartApp(services);
    await pressButton('Support');

    expect(listContactLabels()).toEqual(['Call 13 11 14', 'Call 000']);
  });

  it('changes region with storage full', async () => {
    await fillStorage(await renderSupport());

    await selectOption(/Numbers for/, 'Australia');

    expect(listContactLabels()).toEqual(['Call 13 11 14', 'Call 000']);
  });
});

describe('the mood check-in', () => {
  it('links to Support at a score of 1', async () => {
    await renderApp();
    await pressControl('radio', 'Very heavy');

    await pressButton('Need to talk to someone now?');

    expect(screen.getByRole('heading', { name: 'Support' })).toBeVisible();
  });

  it('has no link at a score of 2', async () => {
    await renderApp();

    await pressControl('radio', 'Heavy');

    expect(screen.queryByText('Need to talk to someone now?')).toBeNull();
  });
});

describe('the breathing guide', () => {
  it('ends after six breaths of four seconds in and six out', async () => {
    const services = await renderSupport();
    await pressButton('Start the guide');

    for (let breathIndex = 0; breathIndex < 6; breathIndex += 1) {
      expect(screen.getByText('Breathe in')).toBeVisible();
      await advanceTime(services, 4_000);
      expect(screen.getByText('Breathe out')).toBeVisible();
      await advanceTime(services, 6_000);
    }

    expect(screen.getByRole('button', { name: 'Start the guide' })).toBeVisible();
  });

  it.each([
    [false, 1],
    [true, 0.68],
  ])('with Reduce Motion %s ends an inhale at scale %d', async (isEnabled, expectedScale) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(isEnabled);
    const services = await renderSupport();
    await pressButton('Start the guide');

    await advanceTime(services, 3_950);

    const { transform } = getAnimatedStyle(screen.getByTestId('breathing-disc'));
    expect(transform[0].scale).toBeCloseTo(expectedScale);
  });
});

describe('the grounding exercise', () => {
  it('shows one step at a time', async () => {
    await renderSupport();

    await pressButton('Next');

    expect(screen.getByText(/^Touch four things/)).toBeVisible();
    expect(screen.queryByText(/five things you can see/)).toBeNull();
  });
});
