import {execFile} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {build} from 'esbuild';
import {expect} from 'expect';
import {dependencies} from '../../package.json';
import {
  expectNoTestLogin,
  expectNoToolingModules,
} from '../support/releaseAssertions';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const HERMESC_PATH = `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const HAS_HERMESC = process.platform === 'darwin' || process.arch === 'x64';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'frondlet-bundles-'));
after(() => rmSync(outputDirectory, {recursive: true}));

const nativeLibraryNames = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(path.join(MODULES_DIRECTORY, name)).some(fileName =>
      fileName.endsWith('.podspec'),
    ),
);

async function runTool(
  modulePath: string,
  toolArguments: string[],
): Promise<string> {
  const {stdout} = await promisify(execFile)(
    path.join(MODULES_DIRECTORY, modulePath),
    toolArguments,
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, SHARED_TRANSFORM_DIRECTORY: outputDirectory},
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} release bundle has the native services, no tooling and no test login`, async context => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    await runTool('.bin/react-native', [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // The native builds do not minify for Hermes either.
      '--minify=false',
      `--config=${path.join(__dirname, 'metro.config.js')}`,
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const sources: string[] = readJson(`${bundlePath}.map`)
      .sections.flatMap(
        (section: {map: {sources: string[]}}) => section.map.sources,
      )
      .map((source: string) => path.relative(PROJECT_DIRECTORY, source));
    expect(sources).toContain('src/services/device/native/index.ts');
    expect(sources).toContain('src/i18n/locales/de/index.ts');
    expect(sources).toContain('node_modules/intl-pluralrules/polyfill.js');
    expectNoToolingModules(sources);
    expectNoTestLogin(readFileSync(bundlePath, 'utf8'));
    expect(
      sources.filter(source =>
        /^server\/|device\/browser\/|\/react-(dom|native-web)\//.test(source),
      ),
    ).toEqual([]);

    await context.test(
      'hermesc compiles it',
      {skip: !HAS_HERMESC && `hermesc has no build for arch=${process.arch}`},
      async () => {
        // -O0 reports the same errors as -O in a fraction of the time.
        await runTool(HERMESC_PATH, [
          '-emit-binary',
          '-O0',
          '-w',
          `-out=${bundlePath}.hbc`,
          bundlePath,
        ]);
        expect(readFileSync(`${bundlePath}.hbc`).toString('hex', 0, 8)).toBe(
          HERMES_MAGIC_NUMBER,
        );
      },
    );
  });
}

test('autolinking finds every native library for both platforms', async () => {
  const config = JSON.parse(await runTool('.bin/react-native', ['config']));
  expect(config.project.android.applicationId).toBe('app.frondlet');
  expect(nativeLibraryNames).toContain('react-native-vision-camera');
  const unlinkedNames = nativeLibraryNames.filter(name => {
    const platforms = config.dependencies[name]?.platforms;
    return !platforms?.ios || !platforms.android;
  });
  expect(unlinkedNames).toEqual([]);
});

test('codegen generates the specification of every library that declares one', async () => {
  await runTool('.bin/react-native', [
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const iosDirectory = path.join(
    outputDirectory,
    'build/generated/ios/ReactCodegen',
  );
  const missingNames = nativeLibraryNames
    .flatMap(
      name =>
        readJson(path.join(MODULES_DIRECTORY, name, 'package.json'))
          .codegenConfig?.name ?? [],
    )
    .filter(
      name =>
        !['.', 'react/renderer/components'].some(directory =>
          existsSync(path.join(iosDirectory, directory, name)),
        ),
    );
  expect(missingNames).toEqual([]);
  expect(readdirSync(outputDirectory, {recursive: true})).toContainEqual(
    expect.stringContaining('NativeImageResizerSpec.java'),
  );
});

test('the server has no tooling and no test login', async () => {
  // Routes, commands, migrations and workers are loaded by file name, so each file is an entry point.
  const {metafile, outputFiles} = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: ['server/src/**/*.ts', 'core/src/**/*.ts'],
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    packages: 'external',
    metafile: true,
    write: false,
    logLevel: 'error',
  });
  const modulePaths = Object.keys(metafile.inputs);
  expect(modulePaths).toContain('server/src/main.ts');
  expectNoToolingModules(modulePaths);
  expectNoTestLogin(outputFiles.map(file => file.text).join());
});
