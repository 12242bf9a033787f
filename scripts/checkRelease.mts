// Checks the Hermes bundles and the native projects that a release build starts from.
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import appConfig from '../app.json';

const MAX_BUNDLE_BYTES = 4_500_000;
const EXPORT_DIRECTORY = 'build/export';

/** Prebuild rewrites package.json and any android/ or ios/ directory, so it runs on a copy. */
const PREBUILD_DIRECTORY = 'build/prebuild';
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

function runExpo(...commandArguments: string[]): void {
  execFileSync('npx', ['expo', ...commandArguments], { stdio: 'inherit' });
}

function getExportedPath(platform: string, extension: string): string {
  const directory = path.join(EXPORT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert(fileName, `${directory} has no ${extension} file`);
  return path.join(directory, fileName);
}

function readPrebuiltFile(relativePath: string): string {
  return readFileSync(path.join(PREBUILD_DIRECTORY, relativePath), 'utf8');
}

async function readPermissions(sourceSet: string): Promise<Record<string, string>[]> {
  const manifestPath = path.join(
    PREBUILD_DIRECTORY,
    'android/app/src',
    sourceSet,
    'AndroidManifest.xml'
  );
  const { manifest } =
    await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

runExpo('export', '--source-maps', '--output-dir', EXPORT_DIRECTORY);

rmSync(PREBUILD_DIRECTORY, { recursive: true, force: true });
mkdirSync(PREBUILD_DIRECTORY, { recursive: true });
for (const input of PREBUILD_INPUTS)
  cpSync(input, path.join(PREBUILD_DIRECTORY, input), { recursive: true });
runExpo('prebuild', PREBUILD_DIRECTORY, '--no-install');

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    test('holds no project code from outside src/', () => {
      const { sources } = JSON.parse(readFileSync(getExportedPath(platform, '.hbc.map'), 'utf8'));
      assert(sources.includes('/src/App.tsx'), 'The source map does not list /src/App.tsx');
      assert.deepEqual(
        sources.filter((source: string) =>
          /^\/(dev|test|e2e|bench)\/|react-native-web/.test(source)
        ),
        []
      );
    });

    test(`is under ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const { size } = statSync(getExportedPath(platform, '.hbc'));
      context.diagnostic(`${platform}: ${size} bytes`);
      assert(size < MAX_BUNDLE_BYTES);
    });
  });
}

describe('the Android release', () => {
  test('requests no permission', async () => {
    const permissions = [...(await readPermissions('main')), ...(await readPermissions('release'))];
    // The release manifest's entry for a permission replaces the main manifest's.
    const merged = new Map(
      permissions.map((attributes) => [attributes['android:name'], attributes])
    );
    assert.deepEqual(
      [...merged.values()].filter((attributes) => attributes['tools:node'] !== 'remove'),
      []
    );
  });

  test('disables backup', () => {
    assert.match(
      readPrebuiltFile('android/app/src/main/AndroidManifest.xml'),
      /android:allowBackup="false"/
    );
  });

  test('disables device transfer', () => {
    assert.match(
      readPrebuiltFile('android/app/src/main/AndroidManifest.xml'),
      /android:dataExtractionRules="@xml\/data_extraction_rules"/
    );
  });

  test('disables the Recents screenshot', () => {
    const packageDirectory = appConfig.expo.android.package.replaceAll('.', '/');
    assert.match(
      readPrebuiltFile(`android/app/src/main/java/${packageDirectory}/MainActivity.kt`),
      /setRecentsScreenshotEnabled\(false\)/
    );
  });
});

describe('the iOS release', () => {
  test('declares no permission', () => {
    assert.doesNotMatch(readPrebuiltFile('ios/Shiftworth/Info.plist'), /UsageDescription/);
  });

  test('keeps the AsyncStorage default that excludes its data from backups', () => {
    assert.doesNotMatch(
      readPrebuiltFile('ios/Shiftworth/Info.plist'),
      /RCTAsyncStorageExcludeFromBackup/
    );
  });
});
