import type { DatedPrompt } from '@/domain/widget-prompts';

/** Storage that the widget reads outside the lock. It holds only dates and bundled prompt text. */
export interface WidgetStore {
  /** Sets the text for the current date. */
  setPrompt(text: string): Promise<void>;
  /** Replaces the texts for the dates after the current one. `prompts` is in date order. */
  setUpcomingPrompts(prompts: readonly DatedPrompt[]): Promise<void>;
  /** Returns the widget to its state before the first launch. */
  clearPrompts(): Promise<void>;
}
