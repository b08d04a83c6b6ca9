import { act, fireEvent, screen } from '@testing-library/react-native';

import * as navigationModule from '@/hooks/useAppNavigation';
import * as homeStatusModule from '@/hooks/useHomeStatus';

import { createSamplePhone } from '../../dev/createSamplePhone';
import {
  advanceClock,
  pressButtons,
  renderApp,
  renderScene,
  returnToApp,
} from '../support/appActions';
import { SCENES } from '../support/scenes';

const getHeading = (name) => screen.getByRole('heading', { name });

afterEach(() => jest.restoreAllMocks());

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
