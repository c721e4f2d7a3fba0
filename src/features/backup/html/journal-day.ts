import { findPrompt } from '@/content/find-prompt';
import { MOOD_LABELS, STAGE_LABELS } from '@/content/labels';
import type { CalendarDate } from '@/domain/calendar-date';
import type { Draft } from '@/domain/draft';
import type { Entry } from '@/domain/entry';
import { type Html, html } from '@/domain/html';
import type { LovedOne } from '@/domain/loved-one';
import type { MoodLog } from '@/domain/mood-log';
import { formatDate } from '@/shared/format/date-format';

import { renderProse } from './page-frame';

/** A day with less text than this is not split across printed pages. */
const SHORT_DAY_LENGTH = 700;

export interface JournalDay {
  date: CalendarDate;
  moodLog?: MoodLog;
  entries: Entry[];
}

export function renderEntry(entry: Entry | Draft, lovedOnes: readonly LovedOne[]): Html {
  const prompt = entry.promptId && findPrompt(entry.promptId);
  const details = [
    entry.isDraft && formatDate(entry.entryDate, 'longDate'),
    lovedOnes.find(({ id }) => id === entry.lovedOneId)?.name,
    entry.stage && STAGE_LABELS[entry.stage],
  ].filter(Boolean);
  return html`<article>
    ${entry.title && html`<h3>${entry.title}</h3>`}
    ${prompt && html`<p class="aside">${prompt.text}</p>`} ${renderProse(entry.body)}
    ${details.length > 0 && html`<p class="label">${details.join(' · ')}</p>`}
  </article>`;
}

function renderCheckIn({ score, emotions, note }: MoodLog): Html {
  return html`<div class="check-in">
    <p class="label">
      <strong>${MOOD_LABELS[score]}</strong>${emotions.map((emotion) => ` · ${emotion}`)}
    </p>
    ${note && html`<div class="aside">${renderProse(note)}</div>`}
  </div>`;
}

export function renderDay(
  { date, moodLog, entries }: JournalDay,
  lovedOnes: readonly LovedOne[],
): Html {
  const textLength = entries.reduce((length, { body }) => length + body.length, 0);
  return html`<div class="day ${textLength < SHORT_DAY_LENGTH && 'short'}">
    <time datetime="${date}">
      <b>${Number(date.slice(8))}</b>
      <span class="label">${formatDate(date, 'shortWeekday')}</span>
    </time>
    ${moodLog && renderCheckIn(moodLog)} ${entries.map((entry) => renderEntry(entry, lovedOnes))}
  </div>`;
}
