// Checks what can be checked of the phone build without a platform SDK: the bundles and the native configuration.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import appConfig from '../app.json';
import { readExpoOutput, runExpo } from '../dev/environment/expo';
import { BUILD_DIRECTORY } from '../dev/environment/paths';
import { runScript } from '../dev/environment/prerequisites';

const PLATFORMS = ['android', 'ios'];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationTemporaryUsageDescriptionDictionary',
  'NSLocationWhenInUseUsageDescription',
];

/** The parts of `expo config --type introspect` that are checked. */
interface NativeConfig {
  android: {
    manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } };
    gradleProperties: { key?: string; value?: string }[];
  };
  ios: { infoPlist: Record<string, unknown> };
}

/** Metro writes an index map, with one section for each module. */
function listSources(sourceMapPath: string): string[] {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sections: { map: { sources: string[] } }[];
  };
  return sections.flatMap(({ map }) => map.sources);
}

async function checkBundles(): Promise<void> {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'phone');
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The bytecode compiler is not shipped for every architecture, and the sources are the same without it.
  await runExpo(['export', ...platformOptions, '--source-maps', '--no-bytecode', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: 'https://clearherd.example',
  });

  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const sources = readdirSync(bundleDirectory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => listSources(path.join(bundleDirectory, name)));
    assert(sources.includes('/src/App.tsx'), `the ${platform} source map does not list /src/App.tsx`);
    const devSources = sources.filter((source) => source.startsWith('/dev/'));
    assert.deepEqual(devSources, [], `the ${platform} bundle holds files from dev/`);
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
}

function checkNativeConfig(): void {
  const output = readExpoOutput(['config', '--type', 'introspect', '--json']);
  const { android, ios } = (JSON.parse(output) as { _internal: { modResults: NativeConfig } })._internal.modResults;

  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  assert.deepEqual(permissions.sort(), appConfig.expo.android.permissions, 'a plugin adds an Android permission');

  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS, 'a plugin adds an iOS permission');

  const storageSize = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(storageSize?.value, '200', "AsyncStorage's size limit is not raised");
  console.log('native configuration: only the expected permissions');
}

runScript(async () => {
  checkNativeConfig();
  await checkBundles();
});
