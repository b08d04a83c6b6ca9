const { spawn } = require('node:child_process');

// These settings let Expo start with no account and no internet connection.
const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
const args = [require.resolve('expo/bin/cli'), 'start', '--web', ...process.argv.slice(2)];

const server = spawn(process.execPath, args, { cwd: __dirname, env, stdio: 'inherit' });
server.on('exit', (code) => process.exit(code ?? 1));
process.on('SIGTERM', () => server.kill());
