import type { ReadableCopySource } from '@/application/backup/create-readable-copy';
import type { JournalContent } from '@/domain/backup/journal-records';
import { type CalendarDate, getYear } from '@/domain/calendar-date';
import { type Html, html, type HtmlValue } from '@/domain/html';
import { formatCount } from '@/domain/text';
import { formatDate, formatDateRange } from '@/shared/format/date-format';

import { groupItems } from './group-items';
import { type JournalDay, renderEntry, renderMonthDays } from './journal-day';
import { JOURNAL_STYLES } from './journal-styles';
import { compareCreatedAt, type Memorial } from './memorials';
import { renderPage, SPRIG_SVG } from './page-frame';

/** Lists the days that have an entry or a check-in, oldest first. */
function listJournalDays({ entries, moodLogs }: JournalContent): JournalDay[] {
  const entriesByDate = groupItems(entries, ({ entryDate }) => entryDate);
  const moodLogsByDate = new Map(moodLogs.map((moodLog) => [moodLog.date, moodLog]));
  return [...new Set([...entriesByDate.keys(), ...moodLogsByDate.keys()])].sort().map((date) => ({
    date,
    moodLog: moodLogsByDate.get(date),
    entries: entriesByDate.get(date)?.sort(compareCreatedAt) ?? [],
  }));
}

function renderTitlePage({ entries, moodLogs }: JournalContent, days: JournalDay[]): Html {
  const startDate = days[0]?.date;
  const endDate = days.at(-1)?.date;
  return html`<header class="title-page">
    ${SPRIG_SVG}
    <h1>Journal</h1>
    <p class="aside">
      ${startDate && endDate && formatDateRange({ startDate, endDate }, 'monthYear')}
    </p>
    <hr />
    <p class="label">
      ${formatCount(entries.length, 'entry', 'entries')} ·
      ${formatCount(moodLogs.length, 'check-in')}
    </p>
  </header>`;
}

function renderLinkRow(label: string, links: Html[]): HtmlValue {
  return (
    links.length > 0 &&
    html`<div>
      <span class="label">${label}</span>
      <p>${links}</p>
    </div>`
  );
}

function renderContents(monthStartDates: CalendarDate[], memorials: readonly Memorial[]): Html {
  const yearRows = [...groupItems(monthStartDates, getYear)].map(([year, dates]) =>
    renderLinkRow(
      year,
      dates.map((date) => html`<a href="#${date}">${formatDate(date, 'month')}</a>`),
    ),
  );
  const memorialLinks = memorials.map(
    ({ fileName, lovedOne }) => html`<a href="${fileName}">${lovedOne.name}</a>`,
  );
  return html`<nav>${renderLinkRow('Memorials', memorialLinks)}${yearRows}</nav>`;
}

function renderSection(id: string, title: string, content: HtmlValue): Html {
  return html`<section id="${id}">
    <h2>${title}</h2>
    ${content}
  </section>`;
}

export function renderJournalPage(
  { content, currentDate }: ReadableCopySource,
  memorials: readonly Memorial[],
): Html {
  const days = listJournalDays(content);
  const daysByMonth = groupItems(days, ({ date }) => `${date.slice(0, 7)}-01`);
  const monthSections = [...daysByMonth].map(([startDate, monthDays]) =>
    renderSection(
      startDate,
      formatDate(startDate, 'monthYear'),
      renderMonthDays(monthDays, content.lovedOnes),
    ),
  );
  const drafts = [...content.drafts]
    .sort(compareCreatedAt)
    .map((draft) => renderEntry(draft, content.lovedOnes));
  return renderPage({
    title: 'Journal',
    styles: JOURNAL_STYLES,
    currentDate,
    body: html`${renderTitlePage(content, days)}${renderContents([...daysByMonth.keys()], memorials)}
      <main>
        ${monthSections}${drafts.length > 0 && renderSection('drafts', 'Drafts', drafts)}
      </main>`,
  });
}
