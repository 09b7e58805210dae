const {hash} = require('node:crypto');
const esbuild = require('esbuild');
const {Compilation, sources} = require('webpack');

const PLUGIN_NAME = 'ServiceWorkerPlugin';
const COMPRESSED_FILE_PATTERN = /\.(br|gz)$/;

/** The integrity check fails an installation that would mix the files of two builds. */
function createPrecacheEntry({name, source, info}) {
  const digest = hash('sha256', source.buffer(), 'base64');
  return {
    url: name,
    // Without a revision, Workbox takes the file from the browser's HTTP cache.
    revision: info.immutable ? null : digest,
    integrity: `sha256-${digest}`,
  };
}

/** Bundles `entryPath` as service-worker.js, with every file of the build in PRECACHE_ENTRIES. */
module.exports = class ServiceWorkerPlugin {
  constructor(options) {
    this.options = options;
  }

  apply(compiler) {
    compiler.hooks.thisCompilation.tap(PLUGIN_NAME, compilation =>
      compilation.hooks.processAssets.tapPromise(
        {
          name: PLUGIN_NAME,
          stage: Compilation.PROCESS_ASSETS_STAGE_OPTIMIZE_TRANSFER,
        },
        () => this.emitWorker(compilation),
      ),
    );
  }

  async emitWorker(compilation) {
    const entries = compilation
      .getAssets()
      .filter(({name}) => !COMPRESSED_FILE_PATTERN.test(name))
      .map(createPrecacheEntry)
      .sort((left, right) => left.url.localeCompare(right.url));
    const {outputFiles} = await esbuild.build({
      entryPoints: [this.options.entryPath],
      target: this.options.target,
      bundle: true,
      minify: true,
      write: false,
      define: {PRECACHE_ENTRIES: JSON.stringify(entries)},
    });
    compilation.emitAsset(
      'service-worker.js',
      new sources.RawSource(outputFiles[0].text),
    );
  }
};
