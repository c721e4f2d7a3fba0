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

function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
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
    <p class="label"><strong>${MOOD_LABELS[score]}</strong>${formatEmotions(emotions)}</p>
    ${note && html`<div class="aside">${renderProse(note)}</div>`}
  </div>`;
}

function formatEmotions(emotions: readonly string[]): string {
  return emotions.map((emotion) => ` · ${emotion}`).join('');
}

function renderCheckInRow({ date, score, emotions }: MoodLog): Html {
  return html`<li value="${getDayOfMonth(date)}">
    ${MOOD_LABELS[score]}${formatEmotions(emotions)}
  </li>`;
}

function renderDay({ date, moodLog, entries }: JournalDay, lovedOnes: readonly LovedOne[]): Html {
  const textLength = entries.reduce((length, { body }) => length + body.length, 0);
  return html`<div class="day ${textLength < SHORT_DAY_LENGTH && 'short'}">
    <time datetime="${date}">
      <b>${getDayOfMonth(date)}</b>
      <span class="label">${formatDate(date, 'shortWeekday')}</span>
    </time>
    ${moodLog && renderCheckIn(moodLog)} ${entries.map((entry) => renderEntry(entry, lovedOnes))}
  </div>`;
}

function hasWriting({ entries, moodLog }: JournalDay): boolean {
  return entries.length > 0 || Boolean(moodLog?.note);
}

/** Check-ins without any writing follow in a compact list, so that they do not crowd the entries. */
export function renderMonthDays(days: readonly JournalDay[], lovedOnes: readonly LovedOne[]): Html {
  const moodLogs = days.filter((day) => !hasWriting(day)).flatMap(({ moodLog }) => moodLog ?? []);
  const checkInList = html`<aside class="check-ins">
    <h3 class="label">Other days this month</h3>
    <ol>
      ${moodLogs.map(renderCheckInRow)}
    </ol>
  </aside>`;
  return html`${days.filter(hasWriting).map((day) => renderDay(day, lovedOnes))}${moodLogs.length > 0 && checkInList}`;
}
