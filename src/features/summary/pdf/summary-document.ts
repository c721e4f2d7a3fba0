import { findPrompt } from '@/content/find-prompt';
import { STAGE_LABELS, UNTITLED_ENTRY_LABEL } from '@/content/labels';
import { type Html, html } from '@/domain/html';
import type { SummaryEntry, TherapistSummary } from '@/domain/therapist-summary';
import { formatEntryCount, SUMMARY_LABELS } from '@/features/summary/summary-labels';
import { formatDate } from '@/shared/format/date-format';

import { DOCUMENT_STYLES } from './document-styles';
import { renderOverview } from './overview-html';

/** The iOS print view would otherwise allow scripts and network requests. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

/** Keeps the line breaks, indentation and writing direction of `text`. */
function renderProse(text: string): Html {
  return html`<p class="prose" dir="auto"><span class="verbatim">${text}</span></p>`;
}

function renderNote(note: string): Html {
  return html`
    <section class="note">
      <h2>${SUMMARY_LABELS.note}</h2>
      ${renderProse(note)}
    </section>
  `;
}

function renderEntryBody(body: string, promptId: string | null): Html {
  const prompt = findPrompt(promptId);
  return html`
    <div class="entry-body">
      ${prompt && html`<p class="caption">Prompt: ${prompt.text}</p>`} ${renderProse(body)}
    </div>
  `;
}

function renderEntry({ entryDate, title, stage, promptId, body }: SummaryEntry): Html {
  return html`
    <article>
      <div class="entry-heading">
        <time class="caption">${formatDate(entryDate, 'shortDate')}</time>
        <h3><bdi>${title || UNTITLED_ENTRY_LABEL}</bdi></h3>
        <p class="caption">${stage && STAGE_LABELS[stage]}</p>
      </div>
      ${body !== null && renderEntryBody(body, promptId)}
    </article>
  `;
}

function renderEntries(summary: TherapistSummary): Html {
  return html`
    <section class="entries">
      <h2>${formatEntryCount(summary)}</h2>
      ${summary.entries.map(renderEntry)}
    </section>
  `;
}

/** Returns the self-contained HTML that `PdfExporter` prints. */
export function renderSummaryDocument(summary: TherapistSummary): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${SUMMARY_LABELS.title}</title>
        <style>
          ${DOCUMENT_STYLES}
        </style>
      </head>
      <body>
        ${renderOverview(summary)} ${summary.note !== '' && renderNote(summary.note)}
        ${summary.entries.length > 0 && renderEntries(summary)}
        <footer class="caption">${SUMMARY_LABELS.footer}</footer>
      </body>
    </html>`.markup;
}
