const {createTransformer} = require('babel-jest');

const babelTransformer = createTransformer();
const outputsByInput = new Map();

// Jest caches per project, but Babel's output is the same for ios and android.
module.exports = {
  getCacheKey: babelTransformer.getCacheKey,
  process(sourceText, sourcePath, options) {
    const input = `${sourcePath}\0${sourceText}`;
    if (!outputsByInput.has(input)) {
      outputsByInput.set(
        input,
        babelTransformer.process(sourceText, sourcePath, {
          ...options,
          instrument: false,
        }),
      );
    }
    return outputsByInput.get(input);
  },
};
