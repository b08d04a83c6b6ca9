import type { SceneName } from './scenes';

/** The virtual time that passes after each step. */
export const STEP_DURATION_MS = 200;

export type UserStep =
  { role: 'button' | 'radio' | 'checkbox' | 'switch'; name: RegExp } | { input: string };

/** A state of the design: how to reach it, and the text that it shows. */
export interface ScreenState {
  name: string;
  scene: SceneName;
  steps?: UserStep[];
  expected: (string | RegExp)[];
}

const pressButton = (name: RegExp): UserStep => ({ role: 'button', name });
const chooseRadio = (name: RegExp): UserStep => ({ role: 'radio', name });

const SIGN_IN = [pressButton(/^Sign in$/)];
const ADD_FOLDER = [pressButton(/^Add folder$/)];
const PROGRESS = [pressButton(/^View progress$/)];
const WAIT = [pressButton(/Waiting for|Continuing soon/)];
const SUMMARY = [pressButton(/Last backup/)];
const DOCUMENTS = [pressButton(/Documents/)];
const RECORDINGS = [pressButton(/Recordings/)];
const SETTINGS = [pressButton(/^Settings$/)];
const FOLDER_NAME = [...SETTINGS, pressButton(/Drive folder/)];
const DISCONNECT = [...SETTINGS, pressButton(/Disconnect/)];
const DIAGNOSTICS = [...SETTINGS, pressButton(/Diagnostics/)];
const EXCLUDE_CACHE: UserStep[] = [
  ...DOCUMENTS,
  pressButton(/^Work$/),
  { role: 'checkbox', name: /Exclude cache/ },
];

type StateRow = [
  name: string,
  scene: SceneName,
  steps: UserStep[],
  ...expected: (string | RegExp)[],
];

function toStates(rows: StateRow[]): ScreenState[] {
  return rows.map(([name, scene, steps, ...expected]) => ({ name, scene, steps, expected }));
}

// prettier-ignore
export const SCREEN_STATES = toStates([
  ['welcome-idle', 'signedOut', [], 'Straight to your own Drive', 'Sign in'],
  ['welcome-signing-in', 'consentPending', SIGN_IN, 'Signing in…'],
  ['welcome-cancelled', 'consentCancelled', SIGN_IN, 'Sign-in cancelled'],
  ['welcome-offline', 'signedOutOffline', SIGN_IN, 'Connect to the internet to sign in'],
  ['welcome-not-granted', 'consentWithoutScope', SIGN_IN, /needs access to its own files/],
  ['welcome-error', 'consentBroken', SIGN_IN, 'Sign-in didn’t work. Please try again.'],
  ['welcome-no-client-id', 'noClientId', [], /no Google client ID/],

  ['home-empty', 'empty', [], 'No folders yet. Add a folder to start.', 'Phone Backup · t•••r@example.com'],
  ['home-ready', 'ready', [], 'Ready to back up', 'Tomorrow around 2:00 AM, on Wi-Fi'],
  ['home-completed', 'completed', [], 'Today at 9:41 AM', '52 files', 'Today · 3 uploaded · 62 skipped'],
  ['home-running', 'uploading', [], 'Backing up', /of 62 files/],
  ['home-stopping', 'stopping', [], 'Backing up', 'Stopping…'],
  ['home-sign-in-again', 'signInRequired', [], 'Sign in again', 'Sign in'],
  ['home-all-disabled', 'allDisabled', [], 'Backup is off for every folder', 'Off'],
  ['home-drive-full', 'driveFull', [], 'Drive is full', 'Manage storage'],
  ['home-overdue', 'overdue', [], 'No backup for 4 days', /you’re on mobile data/, 'Use mobile data this time'],
  ['home-waiting-wifi', 'waitingOnCellular', [], 'Waiting for Wi-Fi', 'Use mobile data this time'],
  ['home-waiting-metered', 'waitingOnHotspot', [], 'Waiting for Wi-Fi', /connection is metered/],
  ['home-waiting-connection', 'waitingOffline', [], 'Waiting for a connection'],
  ['home-waiting-charger', 'waitingForCharger', [], 'Waiting for a charger', 'Start without charger'],
  ['home-pending', 'pendingOccurrence', [], 'Waiting for Wi-Fi', 'As soon as possible, on Wi-Fi'],
  ['home-continuing', 'betweenExecutions', [], 'Continuing soon'],
  ['home-paused', 'paused', [], 'Backup paused', /files left/, 'See details'],
  ['home-failed', 'driveUnreachable', [], 'Couldn’t reach Drive', 'See details'],
  ['home-partial', 'partial', [], '2 files weren’t backed up', 'Incomplete'],
  ['home-cancelled', 'cancelled', [], 'Backup stopped', 'See details'],
  ['home-unavailable', 'unavailable', [], 'A folder is unavailable', 'Folder unavailable – re-add'],
  ['home-mobile-data', 'readyOnCellular', [pressButton(/^Back up now$/)], 'Use mobile data this time?'],
  ['hint-notifications', 'notificationsOff', [], 'Notifications are off'],
  ['hint-photo-locations', 'mediaLocationOff', [], 'Photo locations are left out'],
  ['hint-battery', 'batteryOptimized', [], 'Android may delay backups'],
  ['hint-hibernation', 'hibernationOn', [], 'Android may pause Foldkeep'],

  ['add-picked', 'pickingFirstFolder', ADD_FOLDER, 'Keep photo locations?'],
  ['add-nothing-picked', 'pickingNothing', ADD_FOLDER, 'No folders yet. Add a folder to start.'],
  ['add-already-added', 'ready', ADD_FOLDER, 'Already added'],
  ['add-repaired', 'unavailable', ADD_FOLDER, 'Folder is available again'],

  ['run-scanning', 'scanning', PROGRESS, '59', 'files found'],
  ['run-comparing', 'comparing', PROGRESS, '66', 'files found'],
  ['run-uploading', 'uploading', PROGRESS, 'Now uploading', 'VID_20270110_184512.mp4', /MB\/s$/, /^\d+ \/ 62$/],
  ['run-finishing', 'finishing', PROGRESS, '100%', '62 / 62'],
  ['run-stopping', 'stopping', PROGRESS, /Finishing the part/],
  ['run-waiting-wifi', 'waitingOnCellular', WAIT, /You’re on mobile data.*waits 2\d min more/],
  ['run-waiting-metered', 'waitingOnHotspot', WAIT, /metered.*waits 2\d min more/],
  ['run-waiting-connection', 'waitingOffline', WAIT, 'Foldkeep waits 30 min more, then pauses the backup.'],
  ['run-waiting-charger', 'waitingForCharger', WAIT, /Your phone is unplugged/, 'Cancel'],
  ['run-continuing', 'betweenExecutions', WAIT, /Android paused the backup/, 'Cancel'],
  ['summary-completed', 'completed', SUMMARY, 'Backed up', 'View diagnostics', 'Done'],
  ['summary-nothing-to-upload', 'nothingToUpload', SUMMARY, 'Nothing to upload'],
  ['summary-partial', 'partial', SUMMARY, 'Lecture 12.m4a', 'Recordings · Changed while it was uploading'],
  ['summary-many-failures', 'manyFailures', SUMMARY, '130 files weren’t backed up', 'Page 1.pdf'],
  ['summary-unavailable', 'unavailable', SUMMARY, 'Not backed up', 'Folder unavailable – re-add'],
  ['summary-cancelled', 'cancelled', SUMMARY, 'Backup stopped', 'Done'],
  ['summary-paused', 'paused', SUMMARY, 'Backup paused', /no Wi-Fi for 30 minutes/],
  ['summary-stalled', 'stalled', SUMMARY, 'Backup needs more time', 'Done'],
  ['summary-unreachable', 'driveUnreachable', SUMMARY, 'Couldn’t reach Drive', 'Done'],
  ['summary-drive-full', 'driveFull', SUMMARY, 'Drive is full', 'Manage storage', 'Done'],
  ['summary-sign-in', 'signInRequired', SUMMARY, 'Sign in again', 'Sign in', 'Done'],
  ['summary-daily-limit', 'dailyLimit', SUMMARY, 'Drive’s daily limit is reached', 'Done'],
  ['summary-domain-policy', 'domainPolicy', SUMMARY, 'Your organization blocks Foldkeep', 'Done'],
  ['summary-not-configured', 'accessNotConfigured', SUMMARY, 'Drive isn’t set up for this app', 'Done'],
  ['summary-unexpected', 'unexpectedError', SUMMARY, 'Backup didn’t finish', 'Done'],

  ['folder-exclusion', 'completed', EXCLUDE_CACHE, 'Internal storage / Documents', 'Not backed up'],
  ['folder-inside-excluded', 'completed', [...EXCLUDE_CACHE, { role: 'checkbox', name: /Exclude Work/ }], 'Inside an excluded folder'],
  ['folder-never-scanned', 'ready', DOCUMENTS, 'Counts appear after the first backup'],
  ['folder-disabled', 'allDisabled', DOCUMENTS, 'New and changed files aren’t backed up'],
  ['folder-unavailable', 'unavailable', RECORDINGS, 'Folder unavailable – re-add', 'Add it again'],
  ['folder-loading', 'subfoldersLoading', DOCUMENTS, 'Loading…'],
  ['folder-no-subfolders', 'completed', RECORDINGS, 'No subfolders'],
  ['folder-unreadable', 'subfoldersUnreadable', DOCUMENTS, 'Couldn’t open this folder', 'Try again'],
  ['folder-thousands', 'manySubfolders', DOCUMENTS, 'Album 1', 'Album 2'],
  ['folder-remove', 'completed', [...RECORDINGS, pressButton(/Remove folder/)], 'Remove “Recordings”?'],
  ['folder-remove-during-run', 'uploading', [...RECORDINGS, pressButton(/Remove folder/)], /A backup is running/],

  ['settings-daily', 'ready', SETTINGS, 'Next: Tomorrow around 2:00 AM. Android picks the exact time.', 'Foldkeep 1.0.0'],
  ['settings-off', 'ready', [...SETTINGS, chooseRadio(/Off/)], 'Backups run only when you tap “Back up now”.'],
  ['settings-12-hours', 'ready', [...SETTINGS, chooseRadio(/12 hours/)], /Next: Today around 9:41 PM/],
  ['settings-weekly', 'ready', [...SETTINGS, chooseRadio(/Weekly/)], /Next: Sunday around 2:00 AM/],
  ['settings-hour', 'ready', [...SETTINGS, pressButton(/Preferred hour/)], '11:00 PM'],
  ['settings-folder-name', 'ready', FOLDER_NAME, 'The folder in Drive is renamed at the next backup.'],
  ['settings-folder-name-invalid', 'ready', [...FOLDER_NAME, { input: 'Backups/Phone' }], 'A name can’t contain “/”.'],
  ['settings-sign-out', 'ready', [...SETTINGS, pressButton(/Sign out/)], 'Sign out?'],
  ['settings-disconnect', 'ready', DISCONNECT, 'Disconnect from Google Drive?'],
  ['settings-disconnect-offline', 'readyOffline', [...DISCONNECT, pressButton(/^Disconnect$/)], 'Couldn’t reach Google', 'Clear anyway'],

  ['diagnostics-entries', 'partial', DIAGNOSTICS, 'Today', 'Manual run started'],
  ['diagnostics-empty', 'emptyLog', DIAGNOSTICS, 'The log is empty'],
  ['diagnostics-no-match', 'completed', [...DIAGNOSTICS, chooseRadio(/Errors/)], 'No matching entries'],
  ['diagnostics-full', 'fullLog', DIAGNOSTICS, /IMG_5000\.jpg/],
  ['diagnostics-one-run', 'partial', [...SUMMARY, pressButton(/View diagnostics/)], /^Run [0-9a-f]{8}$/],
  ['diagnostics-clear', 'completed', [...DIAGNOSTICS, pressButton(/Clear log/)], 'Clear the log?'],
  ['diagnostics-share-failure', 'sharingBroken', [...DIAGNOSTICS, pressButton(/Share log/)], 'Couldn’t share the log'],

  ['app-newer-format', 'newerFormat', [], 'Update Foldkeep'],
  ['app-storage-error', 'invalidStorage', [], 'Foldkeep can’t read its settings', 'Open app info'],
  ['app-render-error', 'renderError', [], 'Something went wrong', 'Try again'],
]);

// prettier-ignore
export const NARROW_STATES = toStates([
  ['long-welcome', 'signedOutOffline', SIGN_IN, 'Connect to the internet to sign in'],
  ['long-home', 'longNamesPartial', [], '1 file wasn’t backed up'],
  ['long-home-running', 'longNamesUploading', [], 'Backing up'],
  ['long-run', 'longNamesUploading', PROGRESS, 'Now uploading'],
  ['long-summary', 'longNamesPartial', SUMMARY, 'Not backed up'],
  ['long-folder', 'longNamesPartial', [pressButton(/Wedding/)], 'Subfolders'],
  ['long-settings', 'longNames', SETTINGS, 'Preferred hour'],
  ['long-settings-hour', 'longNames', [...SETTINGS, pressButton(/Preferred hour/)], '1:00 AM'],
  ['long-settings-disconnect', 'longNames', DISCONNECT, 'Disconnect from Google Drive?'],
  ['long-diagnostics', 'longNamesPartial', DIAGNOSTICS, 'Share log'],
]);
