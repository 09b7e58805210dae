// A worker thread has its own module loader, so this entry point is JavaScript.
require('tsx/cjs');

module.exports = ({templatePath, data}) => require(templatePath).default(data);
