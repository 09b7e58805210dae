const HtmlPlugin = require('html-webpack-plugin');
const createAppConfig = require('../../webpack.config');

/** The app's build plus preview.html (the controls) and preview-frame.html (the phone). */
module.exports = function createPreviewConfig(environment, options) {
  const config = createAppConfig(environment, options);
  return {
    ...config,
    name: 'preview',
    entry: {...config.entry, preview: './dev/preview/main.tsx'},
    plugins: [
      ...config.plugins,
      new HtmlPlugin({
        template: 'dev/preview/preview.html',
        filename: 'preview.html',
        chunks: [],
      }),
      new HtmlPlugin({
        template: 'public/index.ejs',
        filename: 'preview-frame.html',
        chunks: ['preview'],
      }),
    ],
  };
};
