import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import type { Browser, Page } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { FIRST_LOAD_TIMEOUT_MS, startPreviewServer } from './startPreviewServer';

let server: Awaited<ReturnType<typeof startPreviewServer>>;
let browser: Browser;
let page: Page;
let consoleErrors: string[];

const clickButton = (name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const waitForHeading = (name: string) => page.getByRole('heading', { name, exact: true }).waitFor();
const waitForText = (text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function addFolder(path: string): Promise<void> {
  await clickButton('Add folder');
  await clickButton(path);
  await clickButton('Continue');
}

before(async () => {
  server = await startPreviewServer();
  browser = await launchChromium();
});

after(async () => {
  await browser?.close();
  server?.stop();
});

beforeEach(async () => {
  consoleErrors = [];
  page = await browser.newPage({ viewport: { width: 1280, height: 960 } });
  page.setDefaultTimeout(60_000);
  page.on('pageerror', (error) => consoleErrors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  await page.goto(server.url, { timeout: FIRST_LOAD_TIMEOUT_MS });
  await clickButton('Sign in');
  await clickButton('tester@example.com');
});

afterEach(async () => {
  await page.close();
  assert.deepEqual(consoleErrors, []);
});

test('a first backup copies every file', async () => {
  await addFolder('Documents');

  await clickButton('Back up now');

  await waitForHeading('Backed up');
  await waitForText('10 in Drive');
});

test('an excluded subfolder is left out', async () => {
  await addFolder('Documents');
  await clickButton(/Documents/);
  await clickButton('Work');
  await page.getByRole('checkbox', { name: 'Exclude cache' }).click();
  await clickButton('Back');

  await clickButton('Back up now');

  await waitForText('8 uploaded · 0 skipped');
});

test('a scheduled run waits for Wi-Fi and then finishes', async () => {
  await addFolder('Documents');
  await page.getByLabel('Network').selectOption('cellular');
  await clickButton('Skip to the next backup');
  await waitForHeading('Waiting for Wi-Fi');
  await waitForText(/^0 in Drive/);

  await page.getByLabel('Network').selectOption('wifi');

  await waitForHeading('Backed up');
});

test('a cancelled run stops and removes its notification', async () => {
  await addFolder('DCIM/Camera');
  await clickButton('Back up now');
  await clickButton('View progress');
  await waitForText('Now uploading');

  await clickButton('Cancel');

  await waitForHeading('Backup stopped');
  await waitForText('No progress notification');
});

test('a run continues after the app is killed', async () => {
  await addFolder('Recordings');
  await clickButton('Back up now');
  await waitForText(/^1 in Drive/);

  await clickButton('Kill and restart the app');

  await waitForHeading('Backed up');
  await waitForText('3 in Drive');
});

test('signing in again restores backups after access is revoked', async () => {
  await addFolder('Documents');
  await clickButton('Revoke account access');
  await clickButton('Back up now');
  await waitForHeading('Sign in again');

  await clickButton('Sign in');
  await clickButton('tester@example.com');
  await waitForHeading('Ready to back up');
  await clickButton('Back up now');

  await waitForHeading('Backed up');
});
