import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { addDays } from '@/domain/calendar-date';
import { PROGRAM_IDS } from '@/domain/program';
import { PROMPT_TAGS } from '@/domain/prompt';
import { findWidgetText } from '@/domain/widget-prompts';
import { getCurrentDate } from '@/infrastructure/platform/clock';
import { createEntry, createProgramProgress } from '@test/helpers/records';
import { flushUpdates, renderApp, restartApp } from '@test/helpers/render-app';

const START_DATE = '2027-03-15';
const MS_PER_DAY = 86_400_000;

// These prompts are the candidates for START_DATE and the 60 days after it.
const promptIds = DAILY_PROMPTS.slice(87, 150).map(({ id }) => id);

function createPastDateArbitrary(maxDayCount) {
  return fc.nat(maxDayCount).map((dayCount) => addDays(START_DATE, -dayCount));
}

const entryArbitrary = fc
  .record({ promptId: fc.constantFrom(...promptIds), entryDate: createPastDateArbitrary(70) })
  .map(createEntry);

const progressArbitrary = fc
  .record({
    programId: fc.constantFrom(...PROGRAM_IDS),
    currentDay: fc.integer({ min: 2, max: 7 }),
    status: fc.constantFrom('active', 'paused', 'finished'),
    lastAnsweredOn: createPastDateArbitrary(1),
  })
  .map(createProgramProgress);

const historyArbitrary = fc.record({
  billingMode: fc.constantFrom('premium', 'lapsed'),
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'),
  entries: fc.array(entryArbitrary, { maxLength: 120, size: 'max' }),
  programProgress: fc.option(progressArbitrary).map((progress) => (progress ? [progress] : [])),
  settings: fc.record({
    lastPromptDate: createPastDateArbitrary(1),
    todayPromptId: fc.constantFrom(...promptIds),
    hiddenPromptIds: fc.subarray(promptIds),
    excludedPromptTags: fc.oneof(fc.constant([]), fc.subarray([...PROMPT_TAGS])),
  }),
});

it('stores, for any history and day, the prompt that Today shows at the next launch', async () => {
  const property = fc.asyncProperty(historyArbitrary, fc.nat(60), async (history, dayCount) => {
    const services = await renderApp(history);
    services.clock.advanceTime(dayCount * MS_PER_DAY);
    const storedText = findWidgetText(services.widgetStore, getCurrentDate(services.clock));

    await restartApp(services);

    expect(screen.getByText(storedText)).toBeOnTheScreen();
  });

  await fc.assert(
    property.afterEach(async () => {
      screen.unmount();
      await flushUpdates();
    }),
    { seed: 20270315, numRuns: 25 },
  );
});
