import { ExtensionStorage } from '@bacons/apple-targets';

import type { WidgetStore } from './widget-store';

// StoredPrompts.swift reads these keys, and app.config.ts grants the App Group to both targets.
const APP_GROUP_ID = 'group.app.rosemary.journal';
const PROMPT_KEY = 'prompt';
const UPCOMING_PROMPTS_KEY = 'upcomingPrompts';

export function createIosWidgetStore(): WidgetStore {
  const storage = new ExtensionStorage(APP_GROUP_ID);
  return {
    async setPrompt(text) {
      storage.set(PROMPT_KEY, text);
      ExtensionStorage.reloadWidget();
    },

    async setUpcomingPrompts(prompts) {
      storage.set(UPCOMING_PROMPTS_KEY, JSON.stringify(prompts));
      ExtensionStorage.reloadWidget();
    },

    async clearPrompts() {
      storage.remove(PROMPT_KEY);
      storage.remove(UPCOMING_PROMPTS_KEY);
      ExtensionStorage.reloadWidget();
    },
  };
}
