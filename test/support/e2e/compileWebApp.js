const {writeFileSync} = require('node:fs');
const {relative} = require('node:path');
const webpack = require('webpack');
const createConfig = require('../../../webpack.config');

const [mode, outputDirectory, moduleListPath] = process.argv.slice(2);
const config = createConfig({outputDirectory}, {mode});

// CI starts from a clean clone, so nothing would read the cache.
webpack({...config, ...(process.env.CI && {cache: false})}, (error, stats) => {
  if (error || stats.hasErrors() || stats.hasWarnings()) {
    throw error ?? new Error(stats.toString('errors-warnings'));
  }
  const modulePaths = [...stats.compilation.fileDependencies].map(filePath =>
    relative(config.context, filePath),
  );
  writeFileSync(moduleListPath, JSON.stringify(modulePaths));
});
