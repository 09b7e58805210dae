import {execFile} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {expect} from 'expect';
import webpack, {type Configuration, type Stats} from 'webpack';
import {dependencies} from '../../package.json';
import createWebpackConfig from '../../webpack.config';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MODULES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules');
const HERMESC_PATH = `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const HAS_HERMESC = process.platform === 'darwin' || process.arch === 'x64';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_FIRST_LOAD_BYTE_COUNT = 600_000;
const TOOLING_PATH_PATTERN = /^(dev|test|bench|server)\//;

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
    {cwd: PROJECT_DIRECTORY, maxBuffer: Infinity},
  );
  return stdout;
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

for (const platform of ['ios', 'android']) {
  test(`the ${platform} release bundle has the native services and no tooling`, async context => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    await runTool('.bin/react-native', [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // The native builds do not minify for Hermes either.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ]);
    const sources: string[] = readJson(`${bundlePath}.map`)
      .sections.flatMap(
        (section: {map: {sources: string[]}}) => section.map.sources,
      )
      .map((source: string) => path.relative(PROJECT_DIRECTORY, source));
    expect(sources).toContain('src/services/device/native/index.ts');
    expect(sources.filter(source => TOOLING_PATH_PATTERN.test(source))).toEqual(
      [],
    );
    expect(
      sources.filter(source =>
        /device\/browser\/|\/react-(dom|native-web)\//.test(source),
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

test('the browser build has no tooling and no inline script, and its first load is under 600 KB', async context => {
  const webDirectory = path.join(outputDirectory, 'web');
  const stats = await promisify<Configuration, Stats | undefined>(webpack)(
    createWebpackConfig({outputDirectory: webDirectory}, {mode: 'production'}),
  );
  expect(stats!.toJson('errors-warnings')).toMatchObject({
    errors: [],
    warnings: [],
  });
  const modulePaths = [...stats!.compilation.fileDependencies].map(filePath =>
    path.relative(PROJECT_DIRECTORY, filePath),
  );
  expect(modulePaths).toContain('src/services/device/browser/index.ts');
  expect(
    modulePaths.filter(modulePath => TOOLING_PATH_PATTERN.test(modulePath)),
  ).toEqual([]);

  const html = readFileSync(path.join(webDirectory, 'index.html'), 'utf8');
  expect(html).not.toMatch(/<script(?![^>]* src=)/);
  const byteCount = [...new Set(html.match(/assets\/[\w.-]+/g)), 'index.html']
    .map(fileName =>
      /\.(js|html)$/.test(fileName) ? `${fileName}.br` : fileName,
    )
    .reduce(
      (sum, fileName) => sum + statSync(path.join(webDirectory, fileName)).size,
      0,
    );
  context.diagnostic(`firstLoadByteCount=${byteCount}`);
  expect(byteCount).toBeLessThan(MAX_FIRST_LOAD_BYTE_COUNT);
});
