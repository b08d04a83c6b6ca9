import { act, fireEvent, screen } from '@testing-library/react-native';

import * as navigationModule from '@/hooks/useAppNavigation';
import * as homeStatusModule from '@/hooks/useHomeStatus';

import { createSamplePhone } from '../../dev/createSamplePhone';
import {
  advanceClock,
  backUpNow,
  finishRun,
  performStep,
  pressButtons,
  renderApp,
  renderScene,
  returnToApp,
} from '../support/appActions';
import { getActiveRun, getLastRun } from '../support/phoneActions';
import { SCENES } from '../support/scenes';

const getHeading = (name) => screen.getByRole('heading', { name });

afterEach(() => jest.restoreAllMocks());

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

describe('on return to the app', () => {
  test('permissions are checked again', async () => {
    const phone = await renderScene('notificationsOff');
    phone.permissions.notifications = 'granted';

    await returnToApp(phone);

    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  test('folder availability is checked again', async () => {
    const phone = await renderScene('completed');
    phone.fileSystem.grantedPaths.delete('Documents');

    await returnToApp(phone);

    expect(getHeading('A folder is unavailable')).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  test('opens Run progress from a cold start', async () => {
    const phone = createSamplePhone();
    await SCENES.partial(phone);
    phone.killProcess();
    await phone.pressNotification({ type: 'open', target: 'runProgress' });

    await renderApp(phone);

    expect(screen.getByRole('button', { name: 'View diagnostics' })).toBeOnTheScreen();
  });

  test('opens Run progress from another screen', async () => {
    const phone = await renderScene('uploading');
    await pressButtons(phone, 'Settings');

    await act(() => phone.pressNotification({ type: 'open', target: 'runProgress' }));

    expect(screen.getByText('Now uploading')).toBeOnTheScreen();
  });
});

describe('the screen stays on', () => {
  test('only once Run progress shows a working run', async () => {
    const phone = await renderScene('uploading');
    expect(phone.shell.isScreenKeptOn).toBe(false);

    await pressButtons(phone, 'View progress');

    expect(phone.shell.isScreenKeptOn).toBe(true);
  });

  test('only until the run waits', async () => {
    const phone = await renderScene('uploading');
    await pressButtons(phone, 'View progress');

    phone.network.connect('offline');
    await advanceClock(phone, 1000);

    expect(phone.shell.isScreenKeptOn).toBe(false);
  });
});

describe('settings', () => {
  test('a weekday and an hour move the next backup', async () => {
    const phone = await renderScene('ready');
    await pressButtons(phone, 'Settings');

    await performStep(phone, { role: 'radio', name: /Weekly/ });
    await performStep(phone, { role: 'radio', name: /Friday/ });
    await pressButtons(phone, /Preferred hour/);
    await performStep(phone, { role: 'radio', name: /^11:00 PM/ });
    await pressButtons(phone, 'Back');

    expect(screen.getByText('Friday around 11:00 PM, on Wi-Fi')).toBeOnTheScreen();
  });

  test('a switch reports its new state', async () => {
    const phone = await renderScene('ready');
    await pressButtons(phone, 'Settings');

    await performStep(phone, { role: 'switch', name: /Only while charging/ });

    expect(screen.getByRole('switch', { name: /Only while charging/ })).toBeChecked();
  });

  test('a folder name is saved trimmed', async () => {
    const phone = await renderScene('ready');
    await pressButtons(phone, 'Settings', /Drive folder/);

    await performStep(phone, { input: '  Pixel 9  ' });
    await pressButtons(phone, 'Save');

    expect(phone.app.storage.account.get().rootFolderName).toBe('Pixel 9');
  });

  test('a failed save is shown and keeps the typed name', async () => {
    const phone = await renderScene('ready');
    await pressButtons(phone, 'Settings', /Drive folder/);
    await performStep(phone, { input: 'Pixel 9' });
    phone.stores.onAccess = (operation, instanceId) => {
      if (operation === 'set' && instanceId === 'config') throw new Error('ENOSPC');
    };

    await pressButtons(phone, 'Save');

    expect(screen.getByText('Couldn’t save the change')).toBeOnTheScreen();
    expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('Pixel 9');
  });

  test('signing out returns to Welcome', async () => {
    const phone = await renderScene('ready');

    await pressButtons(phone, 'Settings', /Sign out/, 'Sign out');

    expect(screen.getByText('Welcome to')).toBeOnTheScreen();
  });

  test('"Clear anyway" clears local data when Google cannot be reached', async () => {
    const phone = await renderScene('readyOffline');

    await pressButtons(phone, 'Settings', /Disconnect/, 'Disconnect', 'Clear anyway');

    expect(screen.getByText('Welcome to')).toBeOnTheScreen();
    expect(phone.app.storage.sources.getAll()).toEqual([]);
  });
});

describe('diagnostics', () => {
  test('a level filter hides the other levels', async () => {
    const phone = await renderScene('partial');
    await pressButtons(phone, 'Settings', /Diagnostics/);

    await performStep(phone, { role: 'radio', name: /Errors/ });

    expect(screen.getAllByText(/ · (Info|Warning|Error)/)).toHaveLength(1);
  });

  test('"Clear log" empties the list', async () => {
    const phone = await renderScene('partial');

    await pressButtons(phone, 'Settings', /Diagnostics/, 'Clear log', 'Clear');

    expect(getHeading('The log is empty')).toBeOnTheScreen();
  });
});

test('the system back button closes a dialog and stays on the screen', async () => {
  const phone = await renderScene('ready');
  await pressButtons(phone, 'Settings', /Sign out/);

  await fireEvent(screen.container.queryAll(({ type }) => type === 'Modal')[0], 'requestClose');

  expect(screen.queryByText('Sign out?')).toBeNull();
  expect(getHeading('Schedule & settings')).toBeOnTheScreen();
});

test('a double tap opens the picker once', async () => {
  const phone = await renderScene('ready');
  phone.fileSystem.pickPath = jest.fn(() => new Promise(() => {}));

  await pressButtons(phone, 'Add folder', 'Add folder');

  expect(phone.fileSystem.pickPath).toHaveBeenCalledTimes(1);
});

test('subfolders are listed one level at a time', async () => {
  const phone = await renderScene('ready');

  await pressButtons(phone, /Documents/, 'Work');

  expect(phone.fileSystem.listedPaths).toEqual(['Documents', 'Documents/Work']);
});

test.each([
  { scene: 'manySubfolders', buttons: [/Documents/], rowText: /^Album/ },
  { scene: 'fullLog', buttons: ['Settings', /Diagnostics/], rowText: /^Not backed up/ },
])(
  'only some of 5,000 rows are rendered in the scene $scene',
  async ({ scene, buttons, rowText }) => {
    const phone = await renderScene(scene);

    await pressButtons(phone, ...buttons);

    expect(screen.getAllByText(rowText).length).toBeLessThan(100);
  },
);

test('a progress update on Home re-renders nothing but the progress', async () => {
  const phone = await renderScene('uploading');
  const { live } = phone.app.coordinator;
  const renderSpies = [
    jest.spyOn(homeStatusModule, 'useHomeStatus'),
    jest.spyOn(navigationModule, 'useAppNavigation'),
  ];

  await act(async () =>
    live.setState({ progress: { ...live.getState().progress, phase: 'finishing' } }),
  );

  expect(screen.getByText('Finishing…')).toBeOnTheScreen();
  expect(renderSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('"Try again" recovers from a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await renderScene('renderError');
  phone.shell.uses24HourClock = () => false;

  await pressButtons(phone, 'Try again');

  expect(getHeading('Ready to back up')).toBeOnTheScreen();
});
