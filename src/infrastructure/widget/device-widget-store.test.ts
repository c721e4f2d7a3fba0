import { readFileSync } from 'node:fs';

import { AppRegistry, Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { FakeClock } from '@test/fakes/clock.fake';
import { FakeKeyValueStore } from '@test/fakes/key-value-store.fake';

import { createWidgetTaskHandler } from './android-widget-store';
import { createDeviceWidgetStore } from './device-widget-store';

const FALLBACK_TEXT = 'Open Rosemary for today’s prompt.';
const UPCOMING_PROMPTS = [{ date: '2027-03-16', text: 'Upcoming prompt' }];

const mockWidgetInfo = { widgetName: 'PromptWidget', widgetId: 1, width: 320, height: 160 };
const mockDrawWidget = jest.fn();
const mockReloadWidget = jest.fn();
const mockDefaults = new Map();

// Only the native boundary is mocked, so the library builds the real widget tree.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (name) => (name === mockWidgetInfo.widgetName ? [mockWidgetInfo] : []),
    drawWidgetById: (trees) => mockDrawWidget(trees),
  },
}));

jest.mock('@bacons/apple-targets', () => {
  globalThis.expo.modules.ExtensionStorage = {
    setString: (key, value, appGroup) => mockDefaults.set(`${appGroup}/${key}`, value),
    remove: (key, appGroup) => mockDefaults.delete(`${appGroup}/${key}`),
    reloadWidget: () => mockReloadWidget(),
  };
  return jest.requireActual('@bacons/apple-targets');
});

let services;

async function createWrittenStore(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const store = createDeviceWidgetStore(services);
  await store.setPrompt('Current prompt');
  await store.setUpcomingPrompts(UPCOMING_PROMPTS);
  return store;
}

function getDrawnTrees() {
  return mockDrawWidget.mock.lastCall[0];
}

function listTexts({ props, children } = getDrawnTrees().light) {
  return props.text ? [props.text] : children.flatMap((child) => listTexts(child));
}

async function runWidgetTask(widgetAction, size = {}) {
  const registerSpy = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerWidgetTaskHandler(createWidgetTaskHandler(services));
  const [, getTask] = registerSpy.mock.lastCall;
  mockDrawWidget.mockClear();
  await getTask()({ ...mockWidgetInfo, ...size, widgetAction });
}

beforeEach(() => {
  services = { clock: new FakeClock(), keyValueStore: new FakeKeyValueStore() };
  mockDefaults.clear();
  mockReloadWidget.mockClear();
});

describe('the iOS store', () => {
  it('writes strings to the App Group', async () => {
    await createWrittenStore('ios');

    expect(Object.fromEntries(mockDefaults)).toEqual({
      'group.app.rosemary.journal/prompt': 'Current prompt',
      'group.app.rosemary.journal/upcomingPrompts':
        '[{"date":"2027-03-16","text":"Upcoming prompt"}]',
    });
  });

  it('uses the App Group and keys that the extension reads', async () => {
    const swiftSource = readFileSync('targets/prompt-widget/StoredPrompts.swift', 'utf8');

    await createWrittenStore('ios');

    const identifiers = [...mockDefaults.keys()].flatMap((key) => key.split('/'));
    expect(identifiers.filter((name) => swiftSource.includes(`"${name}"`))).toHaveLength(4);
  });

  it('reloads the timeline after each write', async () => {
    const store = await createWrittenStore('ios');

    await store.clearPrompts();

    expect(mockReloadWidget).toHaveBeenCalledTimes(3);
  });

  it('clears every value', async () => {
    const store = await createWrittenStore('ios');

    await store.clearPrompts();

    expect(mockDefaults.size).toBe(0);
  });
});

describe('the Android store', () => {
  it('redraws the widget after a write', async () => {
    await createWrittenStore('android');

    expect(listTexts()).toEqual(['ROSEMARY', 'Current prompt']);
  });

  it('clears every value and the drawn prompt', async () => {
    const store = await createWrittenStore('android');

    await store.clearPrompts();

    expect(services.keyValueStore.values.size).toBe(0);
    expect(listTexts()).toContain(FALLBACK_TEXT);
  });
});

describe('the Android task handler', () => {
  it.each(['WIDGET_ADDED', 'WIDGET_UPDATE', 'WIDGET_RESIZED'])('draws on %s', async (action) => {
    await createWrittenStore('android');

    await runWidgetTask(action);

    expect(listTexts()).toContain('Current prompt');
  });

  it.each(['WIDGET_DELETED', 'WIDGET_CLICK'])('draws nothing on %s', async (action) => {
    await runWidgetTask(action);

    expect(mockDrawWidget).not.toHaveBeenCalled();
  });

  it.each([
    ['2027-03-15T14:59:00Z', 'Current prompt'],
    ['2027-03-15T15:00:00Z', 'Upcoming prompt'],
    ['2027-03-16T15:00:00Z', FALLBACK_TEXT],
  ])('at %s in Tokyo draws "%s"', async (now, expectedText) => {
    await createWrittenStore('android');
    services.clock = new FakeClock(now, 'Asia/Tokyo');

    await runWidgetTask('WIDGET_UPDATE');

    expect(listTexts()).toContain(expectedText);
  });

  it('draws the fallback text before the first launch', async () => {
    await runWidgetTask('WIDGET_ADDED');

    expect(listTexts()).toContain(FALLBACK_TEXT);
  });

  it('draws the fallback text after a failed read', async () => {
    jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValue(new Error('read failed'));

    await runWidgetTask('WIDGET_ADDED');

    expect(listTexts()).toContain(FALLBACK_TEXT);
  });

  it('omits the label at a small size', async () => {
    await runWidgetTask('WIDGET_RESIZED', { width: 320, height: 80 });

    expect(listTexts()).toEqual([FALLBACK_TEXT]);
  });

  it('draws both themes', async () => {
    await runWidgetTask('WIDGET_ADDED');

    expect(getDrawnTrees()).toMatchObject({
      light: { props: { backgroundColor: '#245B47' } },
      dark: { props: { backgroundColor: '#21352A' } },
    });
  });

  // Without a size, AndroidSVG renders a square picture, and the sprig shrinks to fit its view.
  it("declares the sprig's width and height", async () => {
    await runWidgetTask('WIDGET_ADDED');

    const [sprigLayer] = getDrawnTrees().light.children;
    expect(sprigLayer.children[0].props.svgString).toMatch(/^<svg [^>]*width="120" height="200"/);
  });

  it('makes the widget a labeled link to Today', async () => {
    await runWidgetTask('WIDGET_ADDED');

    expect(getDrawnTrees().light.props).toMatchObject({
      accessibilityLabel: FALLBACK_TEXT,
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'rosemary:///' },
    });
  });
});
