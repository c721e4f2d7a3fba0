import { type Html, html } from '@/domain/html';
import { hasPositiveCount } from '@/domain/statistics';
import type { TherapistSummary } from '@/domain/therapist-summary';
import { INTERVAL_CAPTIONS } from '@/features/journey/series-labels';
import {
  type CountTable,
  createEmotionTable,
  createStageTable,
  describeCheckIns,
  listMoodStatistics,
  type MoodStatistic,
  SUMMARY_LABELS,
} from '@/features/summary/summary-labels';
import { formatDateRange } from '@/shared/format/date-format';
import { createSprigSvg } from '@/shared/illustrations/sprig-svg';

import { renderChartSvg } from './chart-svg';

const SPRIG_SVG: Html = { markup: createSprigSvg({ leafColor: 'var(--accent)' }) };

function renderStatistic({ label, value, checkInText, rangeText }: MoodStatistic): Html {
  return html`
    <div>
      <p>${label}</p>
      <p class="average">${value}</p>
      <p class="caption">${checkInText}</p>
      <p class="caption">${rangeText}</p>
    </div>
  `;
}

function renderCountTable({ title, caption, rows }: CountTable): Html {
  const maxCount = Math.max(...rows.map(({ count }) => count));
  const tableRows = rows.map(
    ({ label, count }) => html`
      <tr>
        <th scope="row">${label}</th>
        <td class="count">${count}</td>
        <td><div class="bar" style="width: ${(count / maxCount) * 100}%"></div></td>
      </tr>
    `,
  );
  return html`
    <div>
      <h2>${title}</h2>
      <p class="caption">${caption}</p>
      <table>
        ${tableRows}
      </table>
    </div>
  `;
}

/** The overview has a bounded height, so it always fits on the first page. */
export function renderOverview(summary: TherapistSummary): Html {
  const { moodSeries, range } = summary;
  const countTables = [createStageTable(summary), createEmotionTable(summary)].filter(({ rows }) =>
    hasPositiveCount(rows),
  );
  return html`
    <header>
      <div>
        <h1>${SUMMARY_LABELS.title}</h1>
        <p>${formatDateRange(range, 'longDate')}</p>
      </div>
      ${SPRIG_SVG}
    </header>
    <section class="columns">${listMoodStatistics(summary).map(renderStatistic)}</section>
    <figure>
      ${moodSeries && renderChartSvg(moodSeries)}
      <figcaption class="caption">
        ${describeCheckIns(summary)} ${moodSeries && INTERVAL_CAPTIONS[moodSeries.interval]}
      </figcaption>
    </figure>
    <section class="columns">${countTables.map(renderCountTable)}</section>
  `;
}
