import type { CalendarDate } from '@/domain/calendar-date';
import { type Html, html } from '@/domain/html';
import { formatDate } from '@/shared/format/date-format';
import {
  SPRIG_BLOSSOMS,
  SPRIG_HEIGHT,
  SPRIG_PATHS,
  SPRIG_WIDTH,
} from '@/shared/illustrations/sprig-paths';

import { BASE_STYLES } from './base-styles';

export const SPRIG_SVG = html`<svg
  class="sprig"
  viewBox="0 0 ${SPRIG_WIDTH} ${SPRIG_HEIGHT}"
  aria-hidden="true"
>
  <path d="${SPRIG_PATHS.backLeaves}" opacity="0.7" />
  <path d="${SPRIG_PATHS.frontLeaves}" />
  <path d="${SPRIG_PATHS.stem}" fill="none" stroke="currentColor" stroke-width="2.2" />
  ${SPRIG_BLOSSOMS.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="3" />`)}
</svg>`;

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
