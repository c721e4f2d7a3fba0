const INITIAL_SCHEMA = `
CREATE TABLE loved_ones (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  relationship TEXT NOT NULL CHECK (length(relationship) <= 40),
  birth_date TEXT,
  death_date TEXT CHECK (death_date >= birth_date),
  cover_photo_path TEXT
) STRICT;

CREATE TABLE mood_logs (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  score INTEGER NOT NULL CHECK (score BETWEEN 1 AND 5),
  emotions TEXT NOT NULL CHECK (json_array_length(emotions) <= 5),
  note TEXT NOT NULL CHECK (length(note) <= 280),
  updated_at TEXT NOT NULL,
  UNIQUE (id, date)
) STRICT;

-- The long columns come last, so reading the others loads no overflow page.
CREATE TABLE entries (
  id TEXT PRIMARY KEY,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  entry_date TEXT NOT NULL,
  prompt_id TEXT,
  stage TEXT CHECK (stage IN ('denial', 'anger', 'bargaining', 'depression', 'acceptance', 'unsure')),
  loved_one_id TEXT REFERENCES loved_ones (id) ON DELETE SET NULL,
  mood_log_id TEXT,
  title TEXT NOT NULL CHECK (length(title) <= 120),
  search_text TEXT NOT NULL,
  body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 20000),
  FOREIGN KEY (mood_log_id, entry_date) REFERENCES mood_logs (id, date)
) STRICT;
CREATE INDEX entries_by_date ON entries (entry_date, created_at, id);
CREATE INDEX entries_by_stage ON entries (stage, entry_date, created_at, id);
CREATE INDEX entries_by_loved_one ON entries (loved_one_id, entry_date, created_at, id);
CREATE INDEX entries_by_mood_log ON entries (mood_log_id, entry_date);
CREATE INDEX entries_by_prompt ON entries (prompt_id, created_at) WHERE prompt_id IS NOT NULL;
CREATE INDEX entries_by_created_at ON entries (created_at);
CREATE INDEX entries_by_updated_at ON entries (updated_at);

CREATE TABLE albums (
  id TEXT PRIMARY KEY,
  loved_one_id TEXT NOT NULL REFERENCES loved_ones (id) ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
  created_at TEXT NOT NULL
) STRICT;
CREATE INDEX albums_by_loved_one ON albums (loved_one_id, created_at);

CREATE TABLE memory_items (
  id TEXT PRIMARY KEY,
  loved_one_id TEXT NOT NULL REFERENCES loved_ones (id) ON DELETE CASCADE,
  album_id TEXT REFERENCES albums (id) ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'voice', 'text')),
  file_path TEXT CHECK ((kind = 'text') = (file_path IS NULL)),
  duration_sec INTEGER CHECK (duration_sec >= 0),
  created_at TEXT NOT NULL,
  caption TEXT NOT NULL CHECK (length(caption) <= 280),
  text TEXT NOT NULL CHECK (length(text) <= 5000)
) STRICT;
CREATE INDEX memory_items_by_loved_one ON memory_items (loved_one_id, album_id, created_at, id);
CREATE INDEX memory_items_by_album ON memory_items (album_id, created_at, id);

CREATE TABLE program_progress (
  program_id TEXT PRIMARY KEY,
  started_on TEXT NOT NULL,
  current_day INTEGER NOT NULL CHECK (current_day >= 1),
  completed_days TEXT NOT NULL CHECK (json_valid(completed_days)),
  status TEXT NOT NULL CHECK (status IN ('active', 'paused', 'finished')),
  last_answered_on TEXT
) STRICT;
CREATE UNIQUE INDEX one_active_program ON program_progress (status) WHERE status = 'active';

-- Has a row from the start of a restore until its commit or rollback.
CREATE TABLE restore_undo_log (json TEXT NOT NULL) STRICT;

-- What must still be deleted outside the database.
CREATE TABLE pending_deletions (
  kind TEXT NOT NULL CHECK (kind IN ('media-file', 'stored-value', 'anniversary-reminder')),
  target TEXT NOT NULL,
  expected_value TEXT
) STRICT;
`;

/** The script at index `n` upgrades `user_version` from `n` to `n + 1`. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];
