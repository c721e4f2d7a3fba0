import { requestWidgetUpdate, type WidgetTaskHandler } from 'react-native-android-widget';

import { datedPromptSchema, findWidgetText } from '@/domain/widget-prompts';
import { type Clock, getCurrentDate } from '@/infrastructure/platform/clock';
import {
  type KeyValueStore,
  readStoredValue,
  writeStoredValue,
} from '@/infrastructure/storage/key-value-store';

import { renderPromptWidget } from './android-prompt-widget';
import type { WidgetStore } from './widget-store';

/** Equals the widget's `name` in app.config.ts. */
const WIDGET_NAME = 'PromptWidget';
const PROMPT_KEY = 'widget:prompt';
const UPCOMING_PROMPTS_KEY = 'widget:upcomingPrompts';

export interface AndroidWidgetServices {
  clock: Clock;
  keyValueStore: KeyValueStore;
}

async function readCurrentText({
  clock,
  keyValueStore,
}: AndroidWidgetServices): Promise<string | null> {
  const [prompt, { value: upcomingPrompts }] = await Promise.all([
    keyValueStore.getItem(PROMPT_KEY),
    readStoredValue(keyValueStore, UPCOMING_PROMPTS_KEY, datedPromptSchema.array()),
  ]);
  return findWidgetText({ prompt, upcomingPrompts: upcomingPrompts ?? [] }, getCurrentDate(clock));
}

export function createAndroidWidgetStore(services: AndroidWidgetServices): WidgetStore {
  const { keyValueStore } = services;

  async function redrawWidgets(): Promise<void> {
    // The read precedes the request because the library does not await `renderWidget`.
    const text = await readCurrentText(services);
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderPromptWidget(text, widgetInfo),
    });
  }

  return {
    async setPrompt(text) {
      await keyValueStore.setItem(PROMPT_KEY, text);
      await redrawWidgets();
    },

    async setUpcomingPrompts(prompts) {
      await writeStoredValue(keyValueStore, UPCOMING_PROMPTS_KEY, prompts);
      await redrawWidgets();
    },

    async clearPrompts() {
      await keyValueStore.removeItem(PROMPT_KEY);
      await keyValueStore.removeItem(UPCOMING_PROMPTS_KEY);
      await redrawWidgets();
    },
  };
}

/** Creates the headless task that Android runs without a screen. It never opens the database. */
export function createWidgetTaskHandler(services: AndroidWidgetServices): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK') return;
    // After a failed read, the fallback text is drawn: an undrawn widget is invisible.
    const text = await readCurrentText(services).catch(() => null);
    renderWidget(renderPromptWidget(text, widgetInfo));
  };
}
