import { fillField, getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

const SAMPLE_URL = '/summary?seed=sample&billing=premium';

function waitForPreview(page) {
  return page.getByText('Journal summary').waitFor();
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.parentElement.scrollIntoView());
}

defineScreenState('summary', SAMPLE_URL, waitForPreview);

defineScreenState('summary-entries', SAMPLE_URL, async (page) => {
  await scrollToText(page, 'by the writer’s own tags');
  await getControl(page, 'checkbox', /Her coat/).click();
  await page.getByText('Left out').waitFor();
});

defineScreenState('summary-bodies', SAMPLE_URL, async (page) => {
  await getControl(page, 'switch', /^Include what I wrote/).click();
  await scrollToText(page, 'Uncheck any');
});

defineScreenState('summary-range', SAMPLE_URL, async (page) => {
  await pressButton(page, /^Dates/);
  await getControl(page, 'radio', 'Last 90 days').click();
});

defineScreenState('summary-note', SAMPLE_URL, async (page) => {
  await pressButton(page, 'What I’d like to talk about');
  await fillField(page, 'Note', 'I still can’t go into her room. Her birthday is in two weeks.');
});

defineScreenState('summary-empty', '/summary?seed=empty&billing=premium', (page) =>
  page.getByText('Nothing in these days').waitFor(),
);

defineScreenState('summary-locked', '/summary?seed=empty', (page) =>
  getControl(page, 'button', 'See Premium').waitFor(),
);

defineScreenState('summary-saved', SAMPLE_URL, async (page) => {
  await pressButton(page, 'Export PDF');
  await page.getByText('PDF saved').waitFor();
});

defineScreenState('summary-storage-full', `${SAMPLE_URL}&storage=full`, async (page) => {
  await pressButton(page, 'Export PDF');
  await page.getByText('Not enough space').waitFor();
});

defineScreenState('summary-working', `${SAMPLE_URL}&printing=pending`, async (page) => {
  await pressButton(page, 'Export PDF');
  await getControl(page, 'button', 'Preparing…').waitFor();
});

defineScreenState('summary-failed', `${SAMPLE_URL}&printing=failure`, async (page) => {
  await pressButton(page, 'Export PDF');
  await page.getByText('That didn’t work').waitFor();
});
