const {hash} = require('node:crypto');
const {existsSync, readFileSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');
const worker = require('metro-transform-worker');

/** Metro transforms per platform, but only assets and modules that use `Platform` differ. */
async function transform(...parameters) {
  const [, , fileName, data, options] = parameters;
  if (options.type === 'asset' || data.includes('Platform')) {
    return worker.transform(...parameters);
  }
  const resultPath = join(
    process.env.SHARED_TRANSFORM_DIRECTORY,
    hash('sha1', fileName),
  );
  if (!existsSync(resultPath)) {
    writeFileSync(
      resultPath,
      JSON.stringify(await worker.transform(...parameters)),
    );
  }
  return JSON.parse(readFileSync(resultPath, 'utf8'));
}

module.exports = {getCacheKey: worker.getCacheKey, transform};
