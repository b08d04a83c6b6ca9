import { screen } from '@testing-library/react-native';

import { performStep, pressButtons, renderScene } from '../support/appActions';

const getHeading = (name) => screen.getByRole('heading', { name });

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
