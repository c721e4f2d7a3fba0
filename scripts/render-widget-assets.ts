// Regenerates the iOS widget's asset catalog and Android's widget picker image from the theme:
//   npx tsx scripts/render-widget-assets.ts
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { createWatermarkSvg } from '@/shared/illustrations/sprig-svg';
import { type ColorName, COLORS } from '@/shared/theme/colors';
import { RADIUS, SPACING } from '@/shared/theme/metrics';

import playwrightConfig from '../playwright.config';

const CATALOG_DIRECTORY = 'targets/prompt-widget/Assets.xcassets';
const CATALOG_COLOR_NAMES: readonly ColorName[] = ['hero', 'highlight', 'onHero', 'onHeroMuted'];
const PREVIEW_PATH = 'assets/widget-preview.png';
const PREVIEW_TEXT = 'What has changed that no one else would notice?';

const { hero, highlight, onHero, onHeroMuted } = COLORS.light;

function createCatalogColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map((index) => `0x${hexColor.slice(index, index + 2)}`);
  const components = { red, green, blue, alpha: '1.000' };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

/** The target config's `colors` option is unused because it labels sRGB values as Display P3. */
function writeColorSet(name: ColorName): void {
  const directory = `${CATALOG_DIRECTORY}/${name}.colorset`;
  const appearances = [{ appearance: 'luminosity', value: 'dark' }];
  const contents = {
    colors: [
      createCatalogColor(COLORS.light[name]),
      { ...createCatalogColor(COLORS.dark[name]), appearances },
    ],
    info: { author: 'xcode', version: 1 },
  };
  mkdirSync(directory, { recursive: true });
  writeFileSync(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

function createFontFace(family: string, fontPath: string): string {
  const data = readFileSync(`node_modules/@expo-google-fonts/${fontPath}`, 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}) }`;
}

const PREVIEW_HTML = `<!doctype html><style>
  ${createFontFace('Newsreader', 'newsreader/400Regular/Newsreader_400Regular.ttf')}
  ${createFontFace('DMMono', 'dm-mono/400Regular/DMMono_400Regular.ttf')}
  main { position: fixed; inset: 0; overflow: hidden; padding: ${SPACING.gutter}px;
    border-radius: ${RADIUS.hero}px; background: ${hero} }
  svg { position: absolute; top: 0; right: 0; height: 100% }
  div { position: absolute; top: 0; right: ${SPACING.xl}px; width: 48px; height: 4px;
    background: ${highlight} }
  h1 { margin: 0; font: 12px/16px DMMono; letter-spacing: 1.3px; color: ${onHeroMuted} }
  p { margin: ${SPACING.md}px 0 0; font: 24px/30px Newsreader; color: ${onHero} }
</style><main>${createWatermarkSvg(onHero)}<div></div><h1>ROSEMARY</h1><p>${PREVIEW_TEXT}</p></main>`;

async function renderPreviewImage(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({
    viewport: { width: 320, height: 150 },
    deviceScaleFactor: 2,
  });
  await page.setContent(PREVIEW_HTML);
  await page.screenshot({ path: PREVIEW_PATH, omitBackground: true });
  await browser.close();
}

CATALOG_COLOR_NAMES.forEach(writeColorSet);
writeFileSync(`${CATALOG_DIRECTORY}/sprig.imageset/sprig.svg`, createWatermarkSvg(onHero));
void renderPreviewImage();
