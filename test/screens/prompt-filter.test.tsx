import { screen } from '@testing-library/react-native';

import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { PROMPT_TAGS } from '@/domain/prompt';
import { createProgramProgress } from '@test/helpers/records';
import { renderApp } from '@test/helpers/render-app';
import { openDeepLink, pressButton, pressControl, setAppState } from '@test/helpers/user-actions';

// 2027-03-15 is day 20,892 since the epoch, and 20,892 mod 365 is 87.
const [PROMPT, NEXT_PROMPT] = DAILY_PROMPTS.slice(87);

async function hidePrompt() {
  await pressButton('Prompt options');
  await pressButton(/Hide this prompt/);
}

describe('hiding a prompt', () => {
  it('shows the next one on Today and in the widget', async () => {
    const { widgetStore } = await renderApp();

    await hidePrompt();

    expect(screen.getByText(NEXT_PROMPT.text)).toBeVisible();
    expect(widgetStore.prompt).toBe(NEXT_PROMPT.text);
  });

  it('skips it when its index recurs 365 days later', async () => {
    const { clock } = await renderApp();
    await hidePrompt();
    await setAppState('background');

    clock.setTime('2028-03-14T12:00:00Z');
    await setAppState('active');

    expect(screen.getByText('Tuesday, March 14')).toBeVisible();
    expect(screen.getByText(NEXT_PROMPT.text)).toBeVisible();
  });

  it('leaves a writable fallback after the last prompt', async () => {
    await renderApp({ settings: { hiddenPromptIds: DAILY_PROMPTS.slice(1).map(({ id }) => id) } });

    await hidePrompt();
    await pressButton('Write');

    expect(screen.getByText('What is on your mind today?')).toBeVisible();
  });

  it('is not offered for a program prompt', async () => {
    await renderApp({ billingMode: 'premium', programProgress: [createProgramProgress()] });

    expect(screen.queryByRole('button', { name: 'Prompt options' })).toBeNull();
  });

  it.each([
    [`Show again: ${PROMPT.text}`, '364 prompts'],
    ['Show all of these again', '365 prompts'],
  ])('is undone in Settings by "%s"', async (buttonName, expectedCountText) => {
    await renderApp({ settings: { hiddenPromptIds: [PROMPT.id, NEXT_PROMPT.id] } });
    await pressButton('Settings');
    await pressButton('Prompts that fit');
    await pressButton('2 hidden prompts');

    await pressButton(buttonName);

    expect(screen.getByText(expectedCountText)).toBeVisible();
  });
});

describe('excluding tags', () => {
  it('replaces a pinned prompt of that theme on Today and in the widget', async () => {
    const { widgetStore } = await renderApp();
    await pressButton('Prompt options');
    await pressButton(/Choose prompts that fit/);

    await pressControl('switch', /Small moments/);
    await pressButton('Back');

    expect(screen.queryByText('Small moments')).toBeNull();
    expect(screen.getByText(widgetStore.prompt)).toBeVisible();
  });

  it('explains what remains when every tag is excluded', async () => {
    await renderApp({ settings: { excludedPromptTags: PROMPT_TAGS } });

    await openDeepLink('/prompts');

    expect(screen.getByText('159 prompts')).toBeVisible();
    expect(screen.getByText('You’ll still have a prompt')).toBeVisible();
  });
});
