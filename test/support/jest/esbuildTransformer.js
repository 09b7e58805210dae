const {transformSync} = require('esbuild');

// For packages without Flow syntax. Babel takes most of a minute on them with a cold cache.
module.exports = {
  process: (sourceText, sourcePath) => ({
    code: transformSync(sourceText, {
      loader: /\.(tsx?)$/.exec(sourcePath)?.[1] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      sourcefile: sourcePath,
    }).code,
  }),
};
