import { renderApp } from './render-app';
import { SUMMARY_JOURNAL } from './summary-journal';
import { openDeepLink, pressButton } from './user-actions';

export async function renderSummaryScreen(options = {}) {
  const services = await renderApp({ billingMode: 'premium', ...SUMMARY_JOURNAL, ...options });
  await openDeepLink('summary');
  return services;
}

/** Presses Export PDF and returns the HTML that was printed. */
export async function exportHtml({ fileExporter }) {
  await pressButton('Export PDF');
  return Buffer.from(fileExporter.savedFiles.at(-1).bytes).toString();
}

export function stripTags(html) {
  return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
}
