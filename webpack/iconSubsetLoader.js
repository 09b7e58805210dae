const {Buffer} = require('node:buffer');
const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');
const glyphMap = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');
const subsetFont = require('subset-font');

const STRING_LITERAL_PATTERN = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;

function findUsedGlyphs(sourceDirectory) {
  const literals = new Set(
    readdirSync(sourceDirectory, {recursive: true})
      .filter(filePath => /\.tsx?$/.test(filePath))
      .flatMap(
        filePath =>
          readFileSync(path.join(sourceDirectory, filePath), 'utf8').match(
            STRING_LITERAL_PATTERN,
          ) ?? [],
      ),
  );
  return Object.fromEntries(
    Object.entries(glyphMap).filter(([name]) => literals.has(name)),
  );
}

/**
 * Reduces the icon font (to WOFF2) or its glyph map to the glyph names that occur as string
 * literals under options.sourceDirectory. A name that is assembled at run time is not found.
 */
module.exports = async function subsetIcons(content) {
  const {sourceDirectory} = this.getOptions();
  this.addContextDependency(sourceDirectory);
  const usedGlyphs = findUsedGlyphs(sourceDirectory);
  if (this.resourcePath.endsWith('.json')) {
    return Buffer.from(JSON.stringify(usedGlyphs));
  }
  return subsetFont(
    content,
    String.fromCodePoint(...Object.values(usedGlyphs)),
    {targetFormat: 'woff2'},
  );
};
module.exports.raw = true;
