import { screen } from '@testing-library/react-native';

import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { findProgram } from '@/content/programs/programs';
import { createDraft, createEntry, createProgramProgress } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { openDeepLink, pressButton, setAppState, typeText } from '@test/helpers/user-actions';

const [DAILY_PROMPT, NEXT_DAILY_PROMPT] = DAILY_PROMPTS.slice(87);
const [DAY_1, DAY_2, DAY_3] = findProgram('left-unsaid').prompts;

function renderProgram(progressFields, options) {
  const programProgress = [createProgramProgress(progressFields)];
  return renderApp({ billingMode: 'premium', programProgress, ...options });
}

async function answerPrompt(buttonName = 'Write') {
  await pressButton(buttonName);
  await typeText('Entry text', 'An answer');
  await pressButton('Save');
}

describe('Today during a program', () => {
  it('shows day 1 after Start', async () => {
    await renderApp({ billingMode: 'premium' });
    await pressButton('Guided programs');
    await pressButton(/Things left unsaid/);

    await pressButton('Start');
    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByText(DAY_1.text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Write without a prompt' })).toBeOnTheScreen();
  });

  it("opens the editor with the day's guidance", async () => {
    await renderProgram({ currentDay: 3 });

    await pressButton('Write');

    expect(screen.getByText(DAY_3.guidance)).toBeOnTheScreen();
  });

  it('keeps an answered day and marks it as written', async () => {
    await renderProgram();

    await answerPrompt();

    expect(screen.getByText('Day 1 of 7 · Written')).toBeOnTheScreen();
    expect(screen.getByText(DAY_1.text)).toBeOnTheScreen();
  });

  it('shows the next day after a week away', async () => {
    const services = await renderProgram();
    await answerPrompt();

    services.clock.setTime('2027-03-23T12:00:00Z');
    await restartApp(services);

    expect(screen.getByText('Day 2 of 7')).toBeOnTheScreen();
    expect(screen.getByText(DAY_2.text)).toBeOnTheScreen();
  });

  it('acknowledges the last day', async () => {
    await renderProgram({ currentDay: 7 });

    await answerPrompt();

    expect(screen.getByText(/That was the last day/)).toBeOnTheScreen();
  });

  it('returns to the daily prompt on the day after finishing', async () => {
    const services = await renderProgram({ currentDay: 7 });
    await answerPrompt();

    services.clock.setTime('2027-03-16T12:00:00Z');
    await setAppState('active');

    expect(screen.getByText(NEXT_DAILY_PROMPT.text)).toBeOnTheScreen();
  });

  it('returns to the daily prompt after a pause', async () => {
    await renderProgram();
    await pressButton('See program');

    await pressButton('Pause this program');
    await pressButton('Back');

    expect(screen.getByText(DAILY_PROMPT.text)).toBeOnTheScreen();
  });

  it('returns to the daily prompt after a lapse', async () => {
    await renderProgram({ currentDay: 3 }, { billingMode: 'lapsed' });

    expect(screen.getByText(DAILY_PROMPT.text)).toBeOnTheScreen();
  });
});

describe('the program screen', () => {
  it('switches programs after a confirmation', async () => {
    await renderProgram({ currentDay: 3 });
    await pressButton(/Guided programs/);
    await pressButton(/Their story/);

    await pressButton('Start');
    await pressButton('Pause it and switch');
    await pressButton('Back');

    expect(screen.getByText('Day 1 of 14')).toBeOnTheScreen();
    expect(screen.getByText('Paused at day 3')).toBeOnTheScreen();
  });

  it('resumes a paused program', async () => {
    await renderProgram({ currentDay: 3, status: 'paused' });
    await openDeepLink('programs/left-unsaid');

    await pressButton('Resume at day 3');

    expect(screen.getByRole('button', { name: 'Write day 3' })).toBeOnTheScreen();
  });

  it('restarts a program after a confirmation', async () => {
    await renderProgram({ currentDay: 3, status: 'paused' });
    await openDeepLink('programs/left-unsaid');

    await pressButton('Start again');
    await pressButton('Start from day 1');

    expect(screen.getByRole('button', { name: 'Write day 1' })).toBeOnTheScreen();
  });

  it("continues a day's draft", async () => {
    await renderProgram({}, { drafts: [createDraft({ promptId: DAY_1.id, body: 'Dear Mom,' })] });
    await pressButton('See program');

    await pressButton('Write day 1');

    expect(screen.getByLabelText('Entry text')).toHaveDisplayValue('Dear Mom,');
  });

  it('offers no second day on the same date', async () => {
    await renderProgram();
    await pressButton('See program');

    await answerPrompt('Write day 1');

    expect(screen.getByText('Today is written. Day 2 opens tomorrow.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /day 2/i })).toBeNull();
  });

  it("opens a written day's latest entry", async () => {
    const entries = [
      createEntry({ entryDate: '2027-03-02', promptId: DAY_1.id, body: 'After the restart' }),
      createEntry({ entryDate: '2027-01-02', promptId: DAY_1.id, body: 'Before the restart' }),
    ];
    await renderProgram({ currentDay: 2 }, { entries });
    await pressButton('See program');

    await pressButton(/Day 1, written/);

    expect(screen.getByText('After the restart')).toBeOnTheScreen();
  });

  it('keeps the progress visible after a lapse', async () => {
    await renderProgram({ currentDay: 3 }, { billingMode: 'lapsed' });

    await openDeepLink('programs/left-unsaid');

    expect(screen.getByText('Day 3 of 7')).toBeOnTheScreen();
    expect(screen.getByLabelText(`Day 2, written: ${DAY_2.text}`)).toBeOnTheScreen();
  });

  it("shows a free user each day's title in place of its prompt", async () => {
    await renderApp();

    await openDeepLink('programs/left-unsaid');

    expect(screen.getByText(DAY_1.title)).toBeOnTheScreen();
    expect(screen.queryByText(DAY_1.text)).toBeNull();
  });

  it('leads a free user to the Paywall', async () => {
    await renderApp();
    await openDeepLink('programs/left-unsaid');

    await pressButton('Start with Premium');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  it('redirects an unknown id to the list', async () => {
    await renderApp();

    await openDeepLink('programs/unknown');

    expect(screen.getByRole('heading', { name: 'Guided programs' })).toBeOnTheScreen();
  });
});
