import type { WidgetStore } from '@/infrastructure/widget/widget-store';

/** Records the last values written. */
export class FakeWidgetStore implements WidgetStore {
  prompt = null;
  upcomingPrompts = [];

  async setPrompt(text) {
    this.prompt = text;
  }

  async setUpcomingPrompts(prompts) {
    this.upcomingPrompts = prompts;
  }

  async clearPrompts() {
    this.prompt = null;
    this.upcomingPrompts = [];
  }
}
