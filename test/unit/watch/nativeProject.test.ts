import { cp, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XcodeProject, type PBXNativeTarget } from '@bacons/xcode';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { listSwiftFiles } from '@/test/support/watch/swiftSource';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'constants', 'targets'];

const runTool = execa({
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', WATCH_APP: '' },
});

describe('the generated Xcode project', () => {
  let projectDirectory: string;
  let phoneTarget: PBXNativeTarget;
  let watchTarget: PBXNativeTarget;

  // Prebuild rewrites package.json and adds files to targets/, so it runs on a copy.
  beforeAll(async () => {
    projectDirectory = await mkdtemp(path.join(tmpdir(), 'dinkwell-prebuild-'));
    for (const input of PREBUILD_INPUTS) {
      await cp(input, path.join(projectDirectory, input), { recursive: true });
    }
    await symlink(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
    await runTool({ cwd: projectDirectory })`expo prebuild --platform ios --no-install`;

    const projectPath = path.join(projectDirectory, 'ios/Dinkwell.xcodeproj/project.pbxproj');
    [phoneTarget, watchTarget] = XcodeProject.open(projectPath).rootObject.props.targets;
  });

  afterAll(() => rm(projectDirectory, { recursive: true }));

  test('has a watchOS target that is the companion of the phone app', () => {
    expect(watchTarget.getDefaultConfiguration().props.buildSettings).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: 'app.dinkwell.watchkitapp',
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.dinkwell',
      INFOPLIST_KEY_CFBundleDisplayName: 'Dinkwell',
    });
  });

  test('embeds the watch app in the phone app', () => {
    const embedPhase = phoneTarget.props.buildPhases.find(
      ({ props }) => props.name === 'Embed Watch Content',
    );
    const embeddedIds = embedPhase.props.files.map(({ props }) => props.fileRef.uuid);
    expect(embeddedIds).toEqual([watchTarget.props.productReference.uuid]);
  });

  test('builds the target from the Swift sources and an asset catalog', async () => {
    const [group] = watchTarget.props.fileSystemSynchronizedGroups;
    const fileNames = await readdir(path.join(projectDirectory, 'targets', group.props.path));
    expect(fileNames).toEqual(
      expect.arrayContaining([...listSwiftFiles(), 'Assets.xcassets', 'Info.plist']),
    );
  });
});

test('WATCH_APP=off leaves out the plugin that generates the target', async () => {
  const { stdout } = await runTool({ env: { WATCH_APP: 'off' } })`expo config --json`;
  const { plugins } = JSON.parse(stdout);
  expect(plugins).toContain('expo-router');
  expect(plugins).not.toContain('@bacons/apple-targets');
});

test.each([
  ['ios', true],
  ['android', false],
])('on %s, autolinking of the native module is %s', async (platform, isLinked) => {
  const { stdout } =
    await runTool`expo-modules-autolinking react-native-config --json --platform ${platform}`;
  expect('react-native-watch-connectivity' in JSON.parse(stdout).dependencies).toBe(isLinked);
});
