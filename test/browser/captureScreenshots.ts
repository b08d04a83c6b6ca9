import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Browser, Page } from 'playwright-core';

import { forEachConcurrently } from '@/lib/async/forEachConcurrently';

import {
  NARROW_STATES,
  SCREEN_STATES,
  type ScreenState,
  STEP_DURATION_MS,
} from '../support/screenStates';
import { launchChromium } from './launchChromium';
import { FIRST_LOAD_TIMEOUT_MS, startPreviewServer } from './startPreviewServer';

const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');
const ANIMATION_MS = 500;

interface Variant {
  suffix: string;
  states: ScreenState[];
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  hasLargeText?: boolean;
}

const VARIANTS: Variant[] = [
  {
    suffix: 'light',
    states: SCREEN_STATES,
    colorScheme: 'light',
    viewport: { width: 412, height: 915 },
  },
  {
    suffix: 'dark',
    states: SCREEN_STATES,
    colorScheme: 'dark',
    viewport: { width: 412, height: 915 },
  },
  {
    suffix: '320',
    states: NARROW_STATES,
    colorScheme: 'light',
    viewport: { width: 320, height: 720 },
  },
  {
    suffix: 'large-text',
    states: NARROW_STATES,
    colorScheme: 'light',
    viewport: { width: 338, height: 1100 },
    hasLargeText: true,
  },
];

/** A browser has no font scale. This doubles all text, also where the phone would cap its growth. */
function doubleTextSize(page: Page): Promise<void> {
  return page.locator('[dir=auto]:not([aria-hidden])').evaluateAll((elements) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      Object.assign(element.style, {
        fontSize: `calc(2 * ${fontSize})`,
        lineHeight: `calc(2 * ${lineHeight})`,
      });
    }
  });
}

async function captureState(
  browser: Browser,
  url: string,
  state: ScreenState,
  variant: Variant,
): Promise<void> {
  const { colorScheme, viewport } = variant;
  const page = await browser.newPage({ colorScheme, viewport, deviceScaleFactor: 2 });
  await page.goto(`${url}/?scene=${state.scene}`, { timeout: FIRST_LOAD_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor();

  for (const step of state.steps ?? []) {
    if ('input' in step) await page.getByRole('textbox').fill(step.input);
    else await page.getByRole(step.role, { name: step.name }).last().click();
    await page.evaluate(`advanceClock(${STEP_DURATION_MS})`);
  }
  for (const text of state.expected) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  }
  if (variant.hasLargeText) await doubleTextSize(page);

  await page.waitForTimeout(ANIMATION_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${state.name}.${variant.suffix}.png`) });
  await page.close();
}

/** An argument limits the run to the states whose name contains it. */
async function captureScreenshots(nameFilter = ''): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const server = await startPreviewServer(['--no-dev']);
  const browser = await launchChromium();
  const jobs = VARIANTS.flatMap((variant) =>
    variant.states
      .filter(({ name }) => name.includes(nameFilter))
      .map((state) => ({ state, variant })),
  );
  try {
    await forEachConcurrently(jobs, 3, ({ state, variant }) =>
      captureState(browser, server.url, state, variant),
    );
    console.log(`Wrote ${jobs.length} screenshots to ${OUTPUT_DIRECTORY}`);
  } finally {
    await browser.close();
    server.stop();
  }
}

void captureScreenshots(process.argv[2]);
