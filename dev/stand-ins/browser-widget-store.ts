import type { WidgetStore } from '@/infrastructure/widget/widget-store';

const PROMPT_KEY = 'widget:prompt';
const UPCOMING_PROMPTS_KEY = 'widget:upcomingPrompts';

/** A browser has no widget, so the values go to sessionStorage, where they can be inspected. */
export function createBrowserWidgetStore(): WidgetStore {
  return {
    async setPrompt(text) {
      sessionStorage.setItem(PROMPT_KEY, text);
    },

    async setUpcomingPrompts(prompts) {
      sessionStorage.setItem(UPCOMING_PROMPTS_KEY, JSON.stringify(prompts));
    },

    async clearPrompts() {
      sessionStorage.removeItem(PROMPT_KEY);
      sessionStorage.removeItem(UPCOMING_PROMPTS_KEY);
    },
  };
}
