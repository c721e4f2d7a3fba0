import { chromium } from '@playwright/test';

import { SPRIG_HEIGHT } from '@/shared/illustrations/sprig-paths';
import { createSprigSvg } from '@/shared/illustrations/sprig-svg';
import { COLORS } from '@/shared/theme/colors';

import playwrightConfig from '../playwright.config';

const IMAGE_SIZE = 1024;
const SPRIG_CENTER = { x: 65, y: 99 };

interface IconImage {
  /** The sprig's height as a fraction of the image's. */
  scale: number;
  leafColor: string;
  blossomColor: string;
  backgroundColor?: string;
}

const { light, dark } = COLORS;
const ON_GREEN = { leafColor: light.background, blossomColor: dark.highlight };
const ON_LIGHT = { leafColor: light.accent, blossomColor: light.highlight };
const ON_DARK = { leafColor: dark.accent, blossomColor: dark.highlight };
const MONOCHROME = { leafColor: 'white', blossomColor: 'white' };

// Android masks an adaptive icon and the splash image to a circle of about 0.6 of their width.
const IMAGES: Record<string, IconImage> = {
  icon: { ...ON_GREEN, scale: 0.76, backgroundColor: light.accent },
  'icon-dark': { ...ON_DARK, scale: 0.76 },
  'icon-tinted': { ...MONOCHROME, scale: 0.76, backgroundColor: 'black' },
  'adaptive-icon': { ...ON_GREEN, scale: 0.52 },
  'adaptive-icon-monochrome': { ...MONOCHROME, scale: 0.52 },
  'splash-light': { ...ON_LIGHT, scale: 0.92 },
  'splash-dark': { ...ON_DARK, scale: 0.92 },
};

function createSvg({
  scale,
  leafColor,
  blossomColor,
  backgroundColor = 'none',
}: IconImage): string {
  // The thicker stem and larger blossoms stay visible at an icon's size.
  const sprigSvg = createSprigSvg({ leafColor, blossomColor, blossomRadius: 3.6, stemWidth: 3 });
  return `<svg viewBox="0 0 1 1" style="position: fixed; inset: 0">
    <rect width="1" height="1" fill="${backgroundColor}"/>
    <g transform="translate(0.5 0.5) rotate(16) scale(${scale / SPRIG_HEIGHT})
      translate(${-SPRIG_CENTER.x} ${-SPRIG_CENTER.y})">
      ${sprigSvg}
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, image] of Object.entries(IMAGES)) {
    await page.setContent(createSvg(image));
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
