import { MOOD_LABELS } from '@/content/labels';
import { type Html, html } from '@/domain/html';
import { MOOD_SCORES, type MoodScore } from '@/domain/mood-log';
import type { MoodSeries, SeriesPoint } from '@/domain/mood-series';
import { type AxisTick, describeSeries, listAxisTicks } from '@/features/journey/series-labels';

const WIDTH = 660;
const HEIGHT = 176;
const PLOT = { left: 112, right: 630, top: 10, bottom: 142 };
/** The grid extends this far past the first and the last day. */
const GRID_OVERHANG = 16;

function getX(position: number): number {
  return PLOT.left + position * (PLOT.right - PLOT.left);
}

function getY(score: number): number {
  return PLOT.bottom - ((score - 1) / (MOOD_SCORES.length - 1)) * (PLOT.bottom - PLOT.top);
}

function renderGridLine(score: MoodScore): Html {
  const y = getY(score);
  return html`
    <text x="0" y="${y + 4}">${score} ${MOOD_LABELS[score]}</text>
    <line x1="${PLOT.left - GRID_OVERHANG}" x2="${WIDTH}" y1="${y}" y2="${y}" />
  `;
}

function renderTick({ position, label }: AxisTick): Html {
  const x = getX(position);
  return html`
    <line x1="${x}" x2="${x}" y1="${PLOT.bottom}" y2="${PLOT.bottom + 10}" />
    <text x="${x}" y="${PLOT.bottom + 26}" text-anchor="middle">${label}</text>
  `;
}

function renderLine(points: SeriesPoint[], lineStyle: 'solid' | 'dotted'): Html {
  const coordinates = points.map((point) => `${getX(point.position)},${getY(point.averageScore)}`);
  return html`<polyline class="${lineStyle}" points="${coordinates.join(' ')}" />`;
}

function renderPoint({ position, averageScore }: SeriesPoint): Html {
  return html`<circle cx="${getX(position)}" cy="${getY(averageScore)}" r="4.5" />`;
}

/** The solid line of each run covers the dotted line, which stays visible across the gaps. */
function renderRuns(runs: SeriesPoint[][]): Html[] {
  const points = runs.flat();
  return [
    renderLine(points, 'dotted'),
    ...runs.map((run) => renderLine(run, 'solid')),
    ...points.map(renderPoint),
  ];
}

/** Position and axis labels carry every value, so the chart reads the same in grayscale. */
export function renderChartSvg(series: MoodSeries): Html {
  return html`
    <svg
      class="chart"
      role="img"
      aria-label="${describeSeries(series)}"
      width="${WIDTH}"
      height="${HEIGHT}"
      viewBox="0 0 ${WIDTH} ${HEIGHT}"
    >
      ${MOOD_SCORES.map(renderGridLine)} ${listAxisTicks(series).map(renderTick)}
      ${renderRuns(series.runs)}
    </svg>
  `;
}
