import { act, screen } from '@testing-library/react-native';

import { DAY_MS, MIB } from '@/lib/units';

import { FakePhone } from '../fakes/FakePhone';
import { nodeHasher } from '../fakes/nodeHasher';
import {
  advanceClock,
  backUpNow,
  finishRun,
  performStep,
  pressButtons,
  renderApp,
} from '../support/appActions';
import {
  getActiveRun,
  getChunkOffsets,
  getDriveChecksums,
  getLastRun,
  getLocalChecksums,
  THREE_FILES,
  waitForChunks,
  writeFiles,
} from '../support/phoneActions';

const DRIVE_PATHS = [
  'Phone Backup/Docs/a.txt',
  'Phone Backup/Docs/b.txt',
  'Phone Backup/Docs/work/c.txt',
];

async function installAndSignIn() {
  const phone = new FakePhone(nodeHasher);
  await renderApp(phone);
  await pressButtons(phone, 'Sign in');
  await advanceClock(phone, 1000);
  return phone;
}

async function setUpFolder(files = THREE_FILES) {
  const phone = await installAndSignIn();
  writeFiles(phone, files);
  phone.fileSystem.pickPath = async () => 'Docs';
  await pressButtons(phone, 'Add folder');
  return phone;
}

test('1. Fresh install: Home is empty and "Back up now" is disabled', async () => {
  await installAndSignIn();

  expect(screen.getByText('No folders yet. Add a folder to start.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back up now' })).toBeDisabled();
});

test('2. First backup: 3 files appear under the root folder and the source name', async () => {
  const phone = await setUpFolder();

  await backUpNow(phone);

  expect(screen.getByRole('heading', { name: 'Backed up' })).toBeOnTheScreen();
  expect(screen.getByText('Today · 3 uploaded · 0 skipped')).toBeOnTheScreen();
  expect(phone.drive.listFilePaths()).toEqual(DRIVE_PATHS);
});

test('3. Unchanged files: 0 uploaded and 3 skipped', async () => {
  const phone = await setUpFolder();
  await backUpNow(phone);

  await backUpNow(phone);

  expect(screen.getByText('Today · 0 uploaded · 3 skipped')).toBeOnTheScreen();
});

test('4. Changed file: 1 uploaded and 2 skipped, under the same Drive id', async () => {
  const phone = await setUpFolder();
  await backUpNow(phone);
  const { id } = phone.drive.getItem('Phone Backup/Docs/a.txt');
  phone.fileSystem.writeFile('Docs/a.txt', 150);

  await backUpNow(phone);

  expect(screen.getByText('Today · 1 uploaded · 2 skipped')).toBeOnTheScreen();
  expect(phone.drive.getItem('Phone Backup/Docs/a.txt').id).toBe(id);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('5. Exclusion: the files in "cache" are neither counted nor uploaded', async () => {
  const phone = await setUpFolder({ ...THREE_FILES, 'cache/1.tmp': 10, 'cache/2.tmp': 10 });
  await pressButtons(phone, /Docs/);
  await performStep(phone, { role: 'checkbox', name: /Exclude cache/ });
  await pressButtons(phone, 'Back');

  await backUpNow(phone);

  expect(screen.getByText('3 files')).toBeOnTheScreen();
  expect(phone.drive.listFilePaths()).toEqual(DRIVE_PATHS);
});

test('6. Resume: a 200 MiB upload continues from 40% after airplane mode', async () => {
  const phone = await setUpFolder({ 'video.mp4': 200 * MIB });
  await pressButtons(phone, 'Back up now');
  await act(() => waitForChunks(phone, 10));
  phone.network.connect('offline');
  await finishRun(phone);
  phone.network.connect('wifi');
  phone.drive.requests = [];

  await backUpNow(phone);

  expect(getChunkOffsets(phone)[0]).toBeGreaterThanOrEqual(80 * MIB);
  expect(getDriveChecksums(phone)).toEqual(getLocalChecksums(phone));
});

test('7. Wi-Fi only: a scheduled run on mobile data waits and uploads nothing', async () => {
  const phone = await setUpFolder();
  phone.network.connect('cellular');
  await act(async () => phone.leaveApp());
  await advanceClock(phone, DAY_MS);
  phone.drive.requests = [];

  await act(() => phone.fireBackgroundTask());

  expect(getActiveRun(phone)).toMatchObject({ trigger: 'scheduled', status: 'waitingForNetwork' });
  expect(screen.getByRole('heading', { name: 'Waiting for Wi-Fi' })).toBeOnTheScreen();
  expect(phone.drive.requests).toEqual([]);
});

test('8. Cancel: the run ends within one chunk and the notification disappears', async () => {
  const phone = await setUpFolder({ 'video.mp4': 80 * MIB });
  await pressButtons(phone, 'Back up now', 'View progress');
  await act(() => waitForChunks(phone, 2));
  expect(phone.notifications.progress).not.toBeNull();

  await pressButtons(phone, 'Cancel');
  await finishRun(phone);

  expect(getLastRun(phone)?.status).toBe('cancelled');
  expect(screen.getByRole('heading', { name: 'Backup stopped' })).toBeOnTheScreen();
  expect(getChunkOffsets(phone)).toHaveLength(3);
  expect(phone.notifications.progress).toBeNull();
});

test('9. Remove folder: the source leaves Home and its Drive files remain', async () => {
  const phone = await setUpFolder();
  await backUpNow(phone);

  await pressButtons(phone, /Docs/, /Remove folder/, 'Remove');

  expect(screen.getByText('No folders yet. Add a folder to start.')).toBeOnTheScreen();
  expect(phone.drive.listFilePaths()).toEqual(DRIVE_PATHS);
});

test('10. Expired sign-in: the run fails and "Sign in again" appears', async () => {
  const phone = await setUpFolder();
  phone.drive.oauth.revokeAccess();

  await backUpNow(phone);

  expect(getLastRun(phone)?.status).toBe('failed');
  expect(screen.getByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('11. Diagnostics: errors carry the run id, and "Share log" shares a .txt file', async () => {
  const phone = await setUpFolder();
  phone.drive.addFault({ effect: { type: 'error', status: 503 } });
  await backUpNow(phone);
  const { id } = getLastRun(phone);

  await pressButtons(phone, 'See details', 'View diagnostics', 'Share log');

  expect(screen.getAllByText(new RegExp(`Error · Run ${id.slice(0, 8)}`))).toHaveLength(2);
  expect(phone.shell.sharedFiles).toEqual([
    { fileName: 'foldkeep-log.txt', text: expect.stringContaining(`ERROR [${id}]`) },
  ]);
});
