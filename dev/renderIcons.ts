import { join } from 'node:path';

import { LOGO_PATH } from '@/constants/logo';
import materialTheme from '@/constants/materialTheme.json';

import { launchChromium } from '../test/browser/launchChromium';

const { light, dark } = materialTheme.schemes;

interface IconSpec {
  fileName: string;
  size: number;
  /** The logo's box as a fraction of the image. */
  logoScale: number;
  color: string;
  background?: { color: string; radiusPercent: number };
}

const ICONS: IconSpec[] = [
  {
    fileName: 'icon.png',
    size: 1024,
    logoScale: 0.66,
    color: light.onPrimary,
    background: { color: light.primary, radiusPercent: 0 },
  },
  // A launcher shows only a central circle of 61% of an adaptive icon for certain.
  { fileName: 'icon-foreground.png', size: 1024, logoScale: 0.46, color: light.onPrimary },
  { fileName: 'notification-icon.png', size: 96, logoScale: 1, color: '#FFFFFF' },
  {
    fileName: 'splash-light.png',
    size: 512,
    logoScale: 0.64,
    color: light.onPrimary,
    background: { color: light.primary, radiusPercent: 32 },
  },
  {
    fileName: 'splash-dark.png',
    size: 512,
    logoScale: 0.64,
    color: dark.onPrimary,
    background: { color: dark.primary, radiusPercent: 32 },
  },
];

function createSvg({ size, logoScale, color, background }: IconSpec): string {
  const offset = 12 * (1 - logoScale);
  return `<svg width="${size}" height="${size}" viewBox="0 0 24 24">
    ${background ? `<rect width="24" height="24" rx="${background.radiusPercent}%" fill="${background.color}"/>` : ''}
    <path d="${LOGO_PATH}" fill="${color}" fill-rule="evenodd" transform="translate(${offset} ${offset}) scale(${logoScale})"/>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const icon of ICONS) {
    await page.setContent(createSvg(icon));
    await page
      .locator('svg')
      .screenshot({ path: join(__dirname, '../assets', icon.fileName), omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
