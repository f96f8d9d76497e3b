import { version } from '../../package.json';
import { darkColors, lightColors } from '../../src/theme/colors';
import { readProjectFile } from './readProjectFile';

const mainManifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const releaseManifest = readProjectFile('android/app/src/release/AndroidManifest.xml');
const extractionRules = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml');
const buildScript = readProjectFile('android/app/build.gradle');

const permissionTags = (mainManifest + releaseManifest).match(/<uses-permission[^>]*>/g);

test('a release requests no permission', () => {
  expect(permissionTags.filter(tag => !tag.includes('tools:node="remove"'))).toEqual([]);
});

test.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'a release removes %s if a library declares it',
  permission => {
    expect(permissionTags).toContain(
      `<uses-permission android:name="android.permission.${permission}" tools:node="remove" />`,
    );
  },
);

test('backup is disabled', () => {
  expect(mainManifest).toContain('android:allowBackup="false"');
});

test('the manifest applies the data extraction rules', () => {
  expect(mainManifest).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
});

test('cloud backup excludes the domain that holds the database', () => {
  expect(extractionRules).toMatch(
    /<cloud-backup>.*<exclude domain="file" path="\." \/>.*<\/cloud-backup>/,
  );
});

test('a transfer to a new phone includes the database', () => {
  expect(extractionRules).toContain('<device-transfer><include domain="file" path="database" />');
});

test.each(['text/csv', 'application/json'])('the app opens %s files', mimeType => {
  expect(mainManifest).toContain(`<data android:mimeType="${mimeType}" />`);
});

test('a file opened after the system killed the app becomes the launch URL', () => {
  const activity = readProjectFile('android/app/src/main/java/com/tallyside/app/MainActivity.kt');

  expect(activity).toMatch(/fun onNewIntent\(intent: Intent\) \{\s*setIntent\(intent\)/);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])("the launch screen in %s has its theme's background", (directory, colors) => {
  expect(readProjectFile(`android/app/src/main/res/${directory}/colors.xml`)).toContain(
    `<color name="launch_background">${colors.screen}</color>`,
  );
});

test('a release is signed with the release key only', () => {
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual(['signingConfigs.release']);
});

test('the version matches package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});
