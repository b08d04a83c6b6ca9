// Checks the output of `expo export` and `expo prebuild`, neither of which needs the Android SDK.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const BUNDLE_DIRECTORY = 'dist/_expo/static/js/android';

function readBundleFile(extension) {
  const fileName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith(extension));
  return readFileSync(join(BUNDLE_DIRECTORY, fileName), 'latin1');
}

const { sources } = JSON.parse(readBundleFile('.map'));
assert.ok(
  sources.some((path) => path.endsWith('src/platform/createAndroidServices.ts')),
  'The bundle lacks the Android adapters',
);
assert.deepEqual(
  sources.filter((path) => /^\/?(dev|test)\//.test(path)),
  [],
  'The bundle contains dev or test modules',
);
assert.ok(
  !readBundleFile('.hbc').includes('tester@example.com'),
  'The bundle contains a test login',
);

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
for (const expected of [
  'android:allowBackup="false"',
  'android:foregroundServiceType="dataSync"',
  'android:scheme="com.foldkeep.app"',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.ACCESS_MEDIA_LOCATION',
]) {
  assert.ok(manifest.includes(expected), `The manifest lacks ${expected}`);
}
assert.match(
  readFileSync('android/gradle.properties', 'utf8'),
  /^android\.enableMinifyInReleaseBuilds=false$/m,
);
console.log(`Android bundle (${sources.length} modules) and manifest are as expected`);
