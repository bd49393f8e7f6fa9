import {SIGN_IN_LINK} from '@fobless/protocol';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

// What ties the native projects to the rest, and no compiler checks.
const inRepository = (path: string) => join(__dirname, '../..', path);
const read = (path: string) => readFileSync(inRepository(path), 'utf8');
const allOf = (pattern: RegExp, text: string) =>
  Array.from(text.matchAll(pattern), ([, found]) => found!).sort();

const plist = read('ios/Fobless/Info.plist');
const project = read('ios/Fobless.xcodeproj/project.pbxproj');

it('lists every font for iOS', () => {
  const fonts = readdirSync(inRepository('src/assets/fonts'));
  expect(allOf(/<string>fonts\/(.+)</g, plist)).toEqual(
    fonts.filter(file => file.endsWith('.ttf')).sort(),
  );
});

it.each(['en', 'es'])('has every permission text in %s', language => {
  const texts = read(`ios/Fobless/${language}.lproj/InfoPlist.strings`);
  expect(allOf(/^"(\w+)" = ".+";$/gm, texts)).toEqual(
    allOf(/<key>(\w+UsageDescription)</g, plist),
  );
});

// The App Store refuses a build that holds such a call without its text, even one never made.
it.each([
  ['PHPhotoLibrary', 'react-native-share/ios/InstagramShare.m', 'PhotoLibrary'],
  [
    'requestAlwaysAuthorization',
    '@react-native-community/geolocation/ios/RNCGeolocation.mm',
    'LocationAlwaysAndWhenInUse',
  ],
])('explains the use of %s by a library', (call, file, permission) => {
  expect(read(`node_modules/${file}`)).toContain(call);
  expect(plist).toContain(`<key>NS${permission}UsageDescription</key>`);
});

it('opens the sign-in link on both systems', () => {
  const [scheme] = SIGN_IN_LINK.split(':');
  expect(plist).toContain(`<string>${scheme}</string>`);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    `android:scheme="${scheme}"`,
  );
});

it('has every file that the Xcode project names', () => {
  const paths = allOf(/ path = ((?:Fobless|\.\.)\/[^;]+);/g, project);
  expect(paths).toContain('Fobless/FoblessPhone.mm');
  expect(
    paths.filter(path => !existsSync(inRepository(`ios/${path}`))),
  ).toEqual([]);
});

it('builds the app and its pods for the same version of iOS', () => {
  const targets = new Set(
    allOf(/IPHONEOS_DEPLOYMENT_TARGET = (.+);/g, project),
  );
  expect([...targets]).toEqual(
    allOf(/^min_ios = '(.+)'/gm, read('ios/Podfile')),
  );
});
