import { screen } from '@testing-library/react-native';

import {
  backUpNow,
  finishRun,
  pressButtons,
  renderScene,
  returnToApp,
} from '../support/appActions';
import { getActiveRun, getLastRun } from '../support/phoneActions';

const getHeading = (name) => screen.getByRole('heading', { name });

describe('starting a run', () => {
  test('disables "Back up now" while it is active', async () => {
    await renderScene('uploading');

    expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
  });

  test('uses mobile data after the user confirms', async () => {
    const phone = await renderScene('readyOnCellular');

    await pressButtons(phone, 'Back up now', 'Use mobile data');
    await finishRun(phone);

    expect(getHeading('Backed up')).toBeOnTheScreen();
  });

  test('starts nothing when the user declines mobile data', async () => {
    const phone = await renderScene('readyOnCellular');

    await pressButtons(phone, 'Back up now', 'Cancel');

    expect(getActiveRun(phone)).toBeNull();
  });

  test('asks for the notification permission the first time', async () => {
    const phone = await renderScene('ready');
    phone.permissions.notifications = 'undetermined';

    await pressButtons(phone, 'Back up now');

    expect(phone.permissions.notifications).toBe('granted');
  });

  test('signs in first when that is needed', async () => {
    const phone = await renderScene('signInRequired');

    await backUpNow(phone);

    expect(getHeading('Backed up')).toBeOnTheScreen();
  });

  test('gives haptic feedback at its start and its end', async () => {
    const phone = await renderScene('completed');

    await backUpNow(phone);

    expect(phone.shell.haptics).toEqual(['start', 'success']);
  });
});

describe('the action on the status card', () => {
  test.each([
    ['waitingOnCellular', 'Use mobile data this time'],
    ['overdue', 'Use mobile data this time'],
    ['waitingForCharger', 'Start without charger'],
  ])('finishes the backup in the scene %s', async (scene, label) => {
    const phone = await renderScene(scene);

    await pressButtons(phone, label);
    await finishRun(phone);

    expect(getLastRun(phone)?.status).toBe('completed');
  });

  test("opens Google's storage page when Drive is full", async () => {
    const phone = await renderScene('driveFull');

    await pressButtons(phone, 'Manage storage');

    expect(phone.shell.openedUrls).toEqual(['https://one.google.com/storage/management']);
  });
});

describe('hints', () => {
  test.each([
    ['notificationsOff', 'Turn on', 'notifications'],
    ['batteryOptimized', 'Open settings', 'batteryOptimization'],
    ['hibernationOn', 'Open app info', 'appInfo'],
  ])('in the scene %s, "%s" opens the %s page', async (scene, label, page) => {
    const phone = await renderScene(scene);

    await pressButtons(phone, label);

    expect(phone.permissions.openedPages).toEqual([page]);
  });

  test('appear one at a time, the next after a dismissal', async () => {
    const phone = await renderScene('notificationsOff');
    phone.permissions.hibernation = true;
    await returnToApp(phone);
    expect(screen.queryByText('Android may pause Foldkeep')).toBeNull();

    await pressButtons(phone, 'Dismiss');

    expect(screen.getByText('Android may pause Foldkeep')).toBeOnTheScreen();
  });

  test('the photo location permission is requested after its explanation', async () => {
    const phone = await renderScene('pickingFirstFolder');

    await pressButtons(phone, 'Add folder', 'Continue');

    expect(phone.permissions.mediaLocation).toBe(true);
    expect(screen.queryByText('Photo locations are left out')).toBeNull();
  });
});
