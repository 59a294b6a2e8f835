import { execFile } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';

const CLIENT = fileURLToPath(new URL('../..', import.meta.url));
// Inside the app's folder, so that packages resolve from there.
const SCRATCH = join(CLIENT, '.cache/phone-builds');
const SLOW = 20 * 60_000;

const read = (path: string) => readFileSync(join(SCRATCH, path), 'utf8');

function expo(cwd: string, command: string) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return promisify(execFile)('npx', ['expo', ...command.split(' ')], { cwd, env });
}

afterAll(() => rmSync(SCRATCH, { recursive: true, force: true }));

test(
  'the iOS and Android bundles export, with the phone’s storage',
  { timeout: SLOW },
  async () => {
    const options = '--no-bytecode --no-minify --output-dir .cache/phone-builds/export';
    await expo(CLIENT, `export --platform ios --platform android ${options}`);
    for (const platform of ['ios', 'android']) {
      const folder = `export/_expo/static/js/${platform}`;
      const bundle = read(join(folder, readdirSync(join(SCRATCH, folder))[0]));
      expect(bundle.includes('PRAGMA cipher_version')).toBe(true);
      expect(bundle.includes('database-worker.js')).toBe(false);
    }
  },
);

test('the native projects encrypt, and keep out of backups', { timeout: SLOW }, async () => {
  const project = join(SCRATCH, 'project');
  mkdirSync(join(project, 'public'), { recursive: true });
  for (const file of ['app.json', 'package.json', 'public/icon-1024.png']) {
    cpSync(join(CLIENT, file), join(project, file));
  }
  await expo(project, 'prebuild --no-install');

  expect(read('project/android/gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  expect(JSON.parse(read('project/ios/Podfile.properties.json'))).toMatchObject({
    'expo.sqlite.useSQLCipher': 'true',
  });
  const manifest = read('project/android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android.permission.CAMERA');
  expect(read('project/ios/RetailLoss/Info.plist')).toContain('NSCameraUsageDescription');
});
