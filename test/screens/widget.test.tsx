import { screen } from '@testing-library/react-native';

import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { findPrompt } from '@/content/find-prompt';
import { SETTINGS_KEY } from '@/infrastructure/storage/settings-repository';
import { createProgramProgress } from '@test/helpers/records';
import { launchApp, renderApp } from '@test/helpers/render-app';
import { createSeededServices } from '@test/helpers/seeded-services';
import {
  advanceTime,
  openDeepLink,
  openTab,
  pressButton,
  setAppState,
  startEntry,
  typeText,
} from '@test/helpers/user-actions';

const [PROMPT, NEXT_PROMPT, THIRD_PROMPT] = DAILY_PROMPTS.slice(87);

function renderLockedApp() {
  return renderApp({ settings: { lockEnabled: true }, unlockResult: 'cancel' });
}

async function answerPrompt() {
  await pressButton('Write');
  await typeText('Entry text', 'An answer');
  await pressButton('Save');
}

describe('the widget store', () => {
  it('holds only a date and a text for each of the next 60 days', async () => {
    const { widgetStore } = await renderApp();

    expect(widgetStore.upcomingPrompts).toHaveLength(60);
    expect(widgetStore.upcomingPrompts[0]).toEqual({ date: '2027-03-16', text: NEXT_PROMPT.text });
  });

  it('is written at launch while the journal is locked', async () => {
    const { widgetStore } = await renderLockedApp();

    expect(widgetStore.prompt).toBe(PROMPT.text);
  });

  it('is written without overwriting corrupt settings', async () => {
    const services = await createSeededServices({ unlockResult: 'cancel' });
    await services.keyValueStore.setItem(SETTINGS_KEY, '{');

    await launchApp(services);

    expect(services.widgetStore.prompt).toBe(PROMPT.text);
    expect(await services.keyValueStore.getItem(SETTINGS_KEY)).toBe('{');
  });

  it('is written at midnight while another screen is open', async () => {
    const services = await renderApp({ now: '2027-03-15T23:59:30Z' });
    await openTab('Journal');

    await advanceTime(services, 30_000);

    expect(services.widgetStore.prompt).toBe(NEXT_PROMPT.text);
  });

  it('skips an upcoming prompt once it is answered', async () => {
    const { widgetStore } = await renderApp();
    await pressButton('Another prompt');

    await answerPrompt();

    expect(widgetStore.upcomingPrompts[0].text).toBe(THIRD_PROMPT.text);
  });

  it('changes from an answered program day on the next date', async () => {
    const programProgress = [createProgramProgress()];
    const { widgetStore } = await renderApp({ billingMode: 'premium', programProgress });

    await answerPrompt();

    expect(widgetStore.prompt).toBe(findPrompt('left-unsaid-1').text);
    expect(widgetStore.upcomingPrompts[0].text).toBe(findPrompt('left-unsaid-2').text);
  });

  it('is written again on foreground after a failure', async () => {
    const services = await createSeededServices();
    const setPromptSpy = jest.spyOn(services.widgetStore, 'setPrompt');
    setPromptSpy.mockRejectedValue(new Error('write failed'));
    await launchApp(services);
    setPromptSpy.mockRestore();

    await setAppState('active');

    expect(services.widgetStore.prompt).toBe(PROMPT.text);
  });
});

describe("the widget's link", () => {
  it('opens Today from another tab', async () => {
    await renderApp();
    await openTab('Journal');

    await openDeepLink('/');

    expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('opens Today only after the unlock', async () => {
    const { authenticator } = await renderLockedApp();

    await openDeepLink('/');
    expect(screen.queryByText(PROMPT.text)).toBeNull();
    authenticator.result = 'success';
    await pressButton('Try again');

    expect(screen.getByText(PROMPT.text)).toBeOnTheScreen();
  });

  it('closes an open editor and keeps its text as a draft', async () => {
    await renderApp();
    await startEntry('Half a thought');
    await setAppState('background');

    await setAppState('active');
    await openDeepLink('/');

    expect(screen.queryByLabelText('Entry text', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByText('Continue your draft')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it("previews the widget with Today's prompt", async () => {
    await renderApp();

    await pressButton('Settings');

    expect(screen.getByLabelText(`Widget preview: ${PROMPT.text}`)).toBeOnTheScreen();
  });

  it('explains how to add the widget', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton('How to add the widget');

    expect(screen.getByText(/Tap Edit, then Add Widget/)).toBeOnTheScreen();
  });
});
