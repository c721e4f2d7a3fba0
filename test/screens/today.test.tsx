import { screen } from '@testing-library/react-native';

import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { createDraft, createEntries, createEntry } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { advanceTime, pressButton, typeText } from '@test/helpers/user-actions';

// 2027-03-15 is day 20,892 since the epoch, and 20,892 mod 365 is 87.
const [PROMPT, NEXT_PROMPT] = DAILY_PROMPTS.slice(87);

describe('Today', () => {
  it('shows the prompt at the day number modulo the prompt count', async () => {
    await renderApp();

    expect(screen.getByText(PROMPT.text)).toBeOnTheScreen();
  });

  it('skips a prompt that was answered recently', async () => {
    await renderApp({ entries: [createEntry({ entryDate: '2027-03-01', promptId: PROMPT.id })] });

    expect(screen.getByText(NEXT_PROMPT.text)).toBeOnTheScreen();
  });

  it('keeps "Another prompt" across a restart', async () => {
    const services = await renderApp();
    await pressButton('Another prompt');

    await restartApp(services);

    expect(screen.getByText(NEXT_PROMPT.text)).toBeOnTheScreen();
  });

  it('keeps an answered prompt and marks it as written', async () => {
    await renderApp();

    await pressButton('Write');
    await typeText('Entry text', 'An answer');
    await pressButton('Save');

    expect(screen.getByText(PROMPT.text)).toBeOnTheScreen();
    expect(screen.getByText(/Written$/)).toBeOnTheScreen();
  });

  it('changes the date and the prompt at midnight', async () => {
    const services = await renderApp({ now: '2027-03-15T23:59:30Z' });

    await advanceTime(services, 30_000);

    expect(screen.getByText('Tuesday, March 16')).toBeOnTheScreen();
    expect(screen.getByText(NEXT_PROMPT.text)).toBeOnTheScreen();
  });

  it('does not count drafts in the quota', async () => {
    await renderApp({ entries: createEntries(13), drafts: [createDraft()] });

    expect(screen.getByText('7 of 20 left')).toBeOnTheScreen();
  });

  it('shows no quota banner with Premium', async () => {
    await renderApp({ billingMode: 'premium' });

    expect(screen.queryByText(/of 20 left/)).toBeNull();
  });
});
