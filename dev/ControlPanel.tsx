import { type CSSProperties, type ReactNode, useEffect, useReducer } from 'react';

import { getNextRunTime } from '@/lib/schedule/scheduleRules';
import { HOUR_MS, MIB, MINUTE_MS } from '@/lib/units';

import type { Fault } from '../test/fakes/drive/FakeDrive';
import { NETWORKS, type NetworkName } from '../test/fakes/FakeNetwork';
import type { FakePhone } from '../test/fakes/FakePhone';
import { takePhoto } from './createSamplePhone';

const REFRESH_INTERVAL_MS = 250;

const FAULTS: Record<string, Fault[]> = {
  None: [],
  'Server errors (503)': [{ effect: { type: 'error', status: 503 } }],
  'Rate limit (429), once': [
    { kinds: ['multipart'], count: 1, effect: { type: 'error', status: 429 } },
  ],
  'Drive is full': [
    {
      kinds: ['multipart', 'startSession'],
      effect: { type: 'error', status: 403, reason: 'storageQuotaExceeded' },
    },
  ],
  'Reject two files': [{ kinds: ['multipart'], count: 2, effect: { type: 'error', status: 400 } }],
  'Drop a chunk': [
    { kinds: ['chunk'], count: 1, effect: { type: 'dropConnection', afterBytes: MIB } },
  ],
  'No response': [{ effect: { type: 'hang' } }],
};

interface ControlPanelProps {
  phone: FakePhone;
  skipTime: (durationMs: number) => void;
  restartApp: () => void;
}

export function ControlPanel({ phone, skipTime, restartApp }: ControlPanelProps): ReactNode {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const { clock, drive, network, notifications } = phone;

  function skipToNextBackup(): void {
    const nextRunTime = getNextRunTime(phone.app.storage.schedule.get(), clock.now(), clock);
    if (nextRunTime === null) return;
    clock.setTime(nextRunTime);
    phone.process?.emit('visibility');
  }

  /** Android invokes the task only while the app is in the background. */
  async function fireScheduler(): Promise<void> {
    const wasOpen = phone.isAppOpen;
    phone.leaveApp();
    await phone.fireBackgroundTask();
    if (wasOpen) phone.openApp();
  }

  function setFaults(name: string): void {
    drive.clearFaults();
    for (const fault of FAULTS[name] ?? []) drive.addFault(fault);
  }

  return (
    <aside aria-label="Control panel" style={styles.column}>
      <div style={styles.panel}>
        <strong>Phone · {new Date(clock.now()).toLocaleString()}</strong>
        <Choice
          label="Network"
          options={Object.keys(NETWORKS)}
          onChange={(name) => network.connect(name as NetworkName)}
        />
        <Toggle
          label="Charger"
          isOn={phone.isPluggedIn}
          onChange={(isOn) => phone.setPluggedIn(isOn)}
          onDone={refresh}
        />
        <Toggle
          label="App in the foreground"
          isOn={phone.isAppOpen}
          onChange={(isOn) => (isOn ? phone.openApp() : phone.leaveApp())}
          onDone={refresh}
        />
        <button onClick={skipToNextBackup}>Skip to the next backup</button>
        <button onClick={() => skipTime(15 * MINUTE_MS)}>Advance 15 minutes</button>
        <button onClick={() => skipTime(24 * HOUR_MS)}>Advance 1 day</button>
        <button onClick={fireScheduler}>Fire the scheduler</button>
        <button onClick={restartApp}>Kill and restart the app</button>
        <button onClick={() => Array.from({ length: 10 }, () => takePhoto(phone))}>
          Take 10 photos
        </button>
        <button onClick={() => phone.fileSystem.grantedPaths.clear()}>Revoke folder grants</button>

        <strong>Drive</strong>
        <Choice label="Fault" options={Object.keys(FAULTS)} onChange={setFaults} />
        <button onClick={() => drive.oauth.revokeAccess()}>Revoke account access</button>
        <output aria-label="Files in Drive">{drive.listFilePaths().length} in Drive</output>

        <strong>Notifications</strong>
        <output aria-label="Progress notification">
          {notifications.progress
            ? `${notifications.progress.title}: ${notifications.progress.body}`
            : 'No progress notification'}
        </output>
        {notifications.progress && (
          <button onClick={() => phone.pressNotification({ type: 'cancel' })}>
            Press its Cancel button
          </button>
        )}
        {notifications.attention && (
          <output>{`${notifications.attention.title}: ${notifications.attention.body}`}</output>
        )}
      </div>
    </aside>
  );
}

function Choice({
  label,
  options,
  onChange,
}: {
  label: string;
  options: string[];
  onChange: (option: string) => void;
}): ReactNode {
  return (
    <label style={styles.field}>
      {label}
      <select aria-label={label} onChange={(event) => onChange(event.target.value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  onDone: () => void;
}

function Toggle({ label, isOn, onChange, onDone }: ToggleProps): ReactNode {
  return (
    <label style={styles.field}>
      {label}
      <input
        type="checkbox"
        checked={isOn}
        onChange={(event) => {
          onChange(event.target.checked);
          onDone();
        }}
      />
    </label>
  );
}

const styles: Record<string, CSSProperties> = {
  column: { flex: '1 1 0', minWidth: 300 },
  panel: {
    display: 'grid',
    gap: 10,
    width: 260,
    padding: 20,
    borderRadius: 16,
    background: '#fff',
    color: '#111',
  },
  field: { display: 'flex', justifyContent: 'space-between', gap: 8 },
};
