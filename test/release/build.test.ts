import {execFile} from 'node:child_process';
import {mkdtemp, readdir, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const PROJECT_ROOT = path.join(__dirname, '../..');
const MAX_BUNDLE_BYTES = 4_500_000;
const HERMESC_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-file-access',
  'react-native-gesture-handler',
  'react-native-image-picker',
  'react-native-loader-kit',
  'react-native-maps',
  'react-native-permissions',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-webview',
];

const runCommand = (command, args) =>
  promisify(execFile)(command, args, {
    cwd: PROJECT_ROOT,
    env: {...process.env, NODE_ENV: 'production'},
    maxBuffer: Infinity,
  });

const runReactNative = (...args) =>
  runCommand('npx', ['react-native', ...args]);

describe.each(['android', 'ios'])('%s release build', platform => {
  let outputDirectory;
  let bundlePath;

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'linban-release-'));
    bundlePath = path.join(outputDirectory, 'index.bundle');
    await runReactNative(
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    );
  });

  afterAll(() => rm(outputDirectory, {recursive: true}));

  test('the bundle contains only app code and libraries', async () => {
    const {sources} = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
    const topLevelNames = sources
      .filter(source => path.isAbsolute(source))
      .map(source => path.relative(PROJECT_ROOT, source).split(path.sep)[0]);

    const directoryNames = new Set(
      topLevelNames.filter(name => !path.extname(name)),
    );
    expect(directoryNames).toEqual(new Set(['domain', 'node_modules', 'src']));
  });

  test('the bundle is under 4.5 MB', async () => {
    const {size} = await stat(bundlePath);
    process.stdout.write(`${platform} bundle: ${size} bytes\n`);

    expect(size).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test('Hermes compiles the bundle', async () => {
    const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform]}/hermesc`;
    const bytecodePath = `${bundlePath}.hbc`;

    await runCommand(hermesc, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecodePath,
      bundlePath,
    ]);

    expect((await stat(bytecodePath)).size).toBeGreaterThan(0);
  });

  test('autolinking finds every native library', async () => {
    const {stdout} = await runReactNative('config', `--platform=${platform}`);

    const linkedNames = Object.values(JSON.parse(stdout).dependencies)
      .filter(dependency => dependency.platforms[platform])
      .map(dependency => dependency.name);
    expect(linkedNames.sort()).toEqual(NATIVE_LIBRARIES);
  });

  test('codegen generates the native interfaces of the app', async () => {
    await runReactNative(
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    );

    const generatedFiles = await readdir(outputDirectory, {recursive: true});
    expect(generatedFiles).toContainEqual(
      expect.stringMatching(/LinbanSpecs\.h$/),
    );
  });
});
