import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {WALLET_SCHEMES} from '../../domain/webAddresses';
import {version} from '../../package.json';

const resolvePath = relativePath => path.join(__dirname, '../..', relativePath);
const readText = relativePath =>
  readFileSync(resolvePath(relativePath), 'utf8');
const findCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

describe('iOS project', () => {
  const infoPlist = plist.parse(readText('ios/Linban/Info.plist'));
  const project = xcode
    .project(resolvePath('ios/Linban.xcodeproj/project.pbxproj'))
    .parseSync();

  test('references only files that exist', () => {
    const missingPaths = Object.values(project.pbxFileReferenceSection())
      .map(reference => reference.path?.replaceAll('"', ''))
      .filter(
        filePath =>
          filePath?.startsWith('Linban/') &&
          !existsSync(resolvePath(`ios/${filePath}`)),
      );

    expect(missingPaths).toEqual([]);
  });

  test('has the version of package.json', () => {
    expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
      version,
    );
  });

  test.each(['en', 'zh-Hans'])(
    'localizes the name and every permission purpose in %s',
    locale => {
      const purposeKeys = Object.keys(infoPlist).filter(key =>
        key.endsWith('UsageDescription'),
      );

      const localizedKeys = findCaptures(
        readText(`ios/Linban/${locale}.lproj/InfoPlist.strings`),
        /^"(\w+)" = ".+";$/gm,
      );
      expect(localizedKeys).toEqual(['CFBundleDisplayName', ...purposeKeys]);
    },
  );

  test('declares the wallet schemes that the web view opens', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(WALLET_SCHEMES);
  });

  test('has no cleartext exception', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
    });
  });
});

describe('Android manifest', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');

  test('declares the wallet schemes that the web view opens', () => {
    expect(findCaptures(manifest, /android:scheme="(\w+)"/g)).toEqual(
      WALLET_SCHEMES,
    );
  });

  test('disables backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });
});
