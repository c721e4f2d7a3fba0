import type { CalendarDate } from '@/domain/calendar-date';
import { type Html, html } from '@/domain/html';
import { formatDate } from '@/shared/format/date-format';
import { createSprigSvg } from '@/shared/illustrations/sprig-svg';

import { BASE_STYLES } from './base-styles';

export const SPRIG_SVG: Html = {
  markup: createSprigSvg({ leafColor: 'var(--accent)', blossomColor: 'var(--gold)' }),
};

/** Keeps the writer's line breaks and writing direction. */
export function renderProse(text: string): Html {
  return html`<p class="prose">${text.trim()}</p>`;
}

interface PageParts {
  title: string;
  styles: Html;
  body: Html;
  currentDate: CalendarDate;
}

/** A page has no script and loads nothing but the media beside it. */
export function renderPage({ title, styles, body, currentDate }: PageParts): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${[BASE_STYLES, styles]}
        </style>
      </head>
      <body>
        ${body}
        <footer class="label">Kept in Rosemary · ${formatDate(currentDate, 'longDate')}</footer>
      </body>
    </html>`;
}
