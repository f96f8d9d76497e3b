import { readdirSync } from 'node:fs';
import { version } from '../../package.json';
import { PROJECT_DIRECTORY, readProjectFile } from './readProjectFile';

const infoPlist = readProjectFile('ios/Tallyside/Info.plist');
const privacyManifest = readProjectFile('ios/Tallyside/PrivacyInfo.xcprivacy');
const xcodeProject = readProjectFile('ios/Tallyside.xcodeproj/project.pbxproj');

const fontFileNames = readdirSync(`${PROJECT_DIRECTORY}/assets/fonts`).filter(fileName =>
  fileName.endsWith('.ttf'),
);

test('the privacy manifest declares no tracking', () => {
  expect(privacyManifest).toContain('<key>NSPrivacyTracking</key><false/>');
});

test('the privacy manifest declares no collected data', () => {
  expect(privacyManifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
});

test.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
  'the privacy manifest declares the %s API category',
  category => {
    expect(privacyManifest).toContain(`<string>NSPrivacyAccessedAPICategory${category}</string>`);
  },
);

test('the only usage descriptions are those that saving a shared image needs', () => {
  expect(infoPlist.match(/\w+UsageDescription/g)).toEqual([
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('the Files app cannot browse the directory that holds the database', () => {
  expect(infoPlist).not.toContain('UIFileSharingEnabled');
});

test("the app opens a copy of a document, never the user's original", () => {
  expect(infoPlist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key><false/>');
});

test.each(['public.comma-separated-values-text', 'public.json'])('the app opens %s', type => {
  expect(infoPlist).toContain(`<key>LSItemContentTypes</key><array><string>${type}</string>`);
});

test.each([...fontFileNames, 'PrivacyInfo.xcprivacy'])('%s is bundled', fileName => {
  expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
});

test.each([...fontFileNames, 'MaterialDesignIcons.ttf'])('%s is registered', fileName => {
  const [fontList] = infoPlist.match(/<key>UIAppFonts<\/key><array>.*?<\/array>/);

  expect(fontList).toContain(`<string>${fileName}</string>`);
});

test('the version of both configurations matches package.json', () => {
  expect(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)).toEqual([version, version]);
});
