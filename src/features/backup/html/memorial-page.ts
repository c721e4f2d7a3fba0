import { JOURNAL_PAGE_FILE_NAME } from '@/domain/backup/backup-format';
import type { CalendarDate } from '@/domain/calendar-date';
import { type Html, html, type HtmlValue } from '@/domain/html';
import { formatLifeDates } from '@/features/memorial/memorial-text';
import { formatDuration } from '@/shared/format/duration-format';

import { groupItems } from './group-items';
import { MEMORIAL_STYLES } from './memorial-styles';
import type { Memorial, Memory } from './memorials';
import { renderPage, renderProse, SPRIG_SVG } from './page-frame';

const MISSING_FILE_NOTE = html`<p class="label">This file was no longer on the phone</p>`;

function findMediaUrl({ mediaCopies }: Memorial, mediaPath: string | null): string | undefined {
  const copy = mediaPath === null ? undefined : mediaCopies.get(mediaPath);
  return copy && `${copy.directoryName}/${copy.fileName}`;
}

function renderCaption(caption: string): HtmlValue {
  return caption && html`<figcaption class="aside">${caption}</figcaption>`;
}

function renderPhoto(memorial: Memorial, { filePath, caption }: Memory): Html {
  const url = findMediaUrl(memorial, filePath);
  const photo = url && html`<a href="${url}"><img src="${url}" alt="${caption || 'Photo'}" /></a>`;
  return html`<figure>${photo ?? MISSING_FILE_NOTE}${renderCaption(caption)}</figure>`;
}

/** The link serves a printed page, and a browser that cannot play the format. */
function renderVoiceNote(memorial: Memorial, { filePath, caption, durationSec }: Memory): Html {
  const url = findMediaUrl(memorial, filePath);
  const player =
    url &&
    html`<p class="label">${formatDuration(durationSec ?? 0)} · <a href="${url}">${url}</a></p>
      <audio controls preload="metadata" src="${url}"></audio>`;
  return html`<figure class="voice">
    <figcaption>${caption || 'Voice note'}</figcaption>
    ${player ?? MISSING_FILE_NOTE}
  </figure>`;
}

function renderWrittenMemory({ text, caption }: Memory): Html {
  return html`<figure class="written">${renderProse(text)}${renderCaption(caption)}</figure>`;
}

function renderSection(memorial: Memorial, title: string, memories: Memory[] = []): HtmlValue {
  if (memories.length === 0) return null;
  const memoriesByKind = groupItems(memories, ({ kind }) => kind);
  const photos = memoriesByKind.get('photo')?.map((memory) => renderPhoto(memorial, memory));
  return html`<section>
    <h2>${title}</h2>
    ${memoriesByKind.get('text')?.map(renderWrittenMemory)}
    ${photos && html`<div class="photos">${photos}</div>`}
    ${memoriesByKind.get('voice')?.map((memory) => renderVoiceNote(memorial, memory))}
  </section>`;
}

export function renderMemorialPage(memorial: Memorial, currentDate: CalendarDate): Html {
  const { lovedOne, albums, memories, unsavedMemories } = memorial;
  const coverUrl = findMediaUrl(memorial, lovedOne.coverPhotoPath);
  const memoriesByAlbumId = groupItems(memories, ({ albumId }) => albumId);
  return renderPage({
    title: lovedOne.name,
    styles: MEMORIAL_STYLES,
    currentDate,
    body: html`<header class="title-page">
        ${coverUrl ? html`<img class="portrait" src="${coverUrl}" alt="" />` : SPRIG_SVG}
        <p class="label">Remembering</p>
        <h1>${lovedOne.name}</h1>
        <p class="aside">${lovedOne.relationship}</p>
        <hr />
        <p class="label">${formatLifeDates(lovedOne, 'day')}</p>
        <nav><a href="${JOURNAL_PAGE_FILE_NAME}">Open the journal</a></nav>
      </header>
      <main>
        ${renderSection(memorial, 'Memories', memoriesByAlbumId.get(null))}
        ${albums.map(({ id, title }) => renderSection(memorial, title, memoriesByAlbumId.get(id)))}
        ${renderSection(memorial, 'Drafts', unsavedMemories)}
      </main>`,
  });
}
