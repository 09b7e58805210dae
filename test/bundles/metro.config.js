module.exports = {
  ...require('../../metro.config'),
  transformerPath: require.resolve('./sharedTransformer'),
  // Each further worker would load and warm up Babel again.
  maxWorkers: 1,
};
