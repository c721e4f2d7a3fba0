const MS_PER_DAY = 86_400_000;

/** The journal's rules over plain collections. It shares no code with the app. */
export class JournalModel {
  entries = [];
  scoresByDate = new Map();
  isPremium = false;

  constructor(public currentDate: string) {}

  getRelativeDate(dayOffset) {
    return new Date(Date.parse(this.currentDate) + dayOffset * MS_PER_DAY)
      .toISOString()
      .slice(0, 10);
  }

  getRemainingEntryCount() {
    if (this.isPremium) return null;
    const monthKey = this.currentDate.slice(0, 7);
    return Math.max(0, 20 - this.entries.filter((entry) => entry.date.startsWith(monthKey)).length);
  }

  listVisibleEntries() {
    return this.entries.filter(({ date }) => this.isPremium || date >= this.getRelativeDate(-29));
  }

  logMood(date, score) {
    if (score !== null) this.scoresByDate.set(date, score);
  }

  /** Returns whether the quota allowed the entry. A `score` of null leaves the mood untouched. */
  saveEntry(id, body, score) {
    if (this.getRemainingEntryCount() === 0) return false;
    const date = this.currentDate;
    this.logMood(date, score);
    this.entries.push({ id, date, body, hasMood: this.scoresByDate.has(date) });
    return true;
  }

  editEntry(entry, body, score) {
    this.logMood(entry.date, score);
    entry.body = body;
    entry.hasMood ||= score !== null;
  }

  deleteEntry(entry) {
    this.entries = this.entries.filter((candidate) => candidate !== entry);
  }

  getObservableState() {
    return {
      remainingEntryCount: this.getRemainingEntryCount(),
      storedEntryCount: this.entries.length,
      scoresByDate: Object.fromEntries(this.scoresByDate),
      visibleEntries: Object.fromEntries(
        this.listVisibleEntries().map(({ id, date, body, hasMood }) => [
          id,
          [date, body, hasMood ? this.scoresByDate.get(date) : null],
        ]),
      ),
    };
  }
}
