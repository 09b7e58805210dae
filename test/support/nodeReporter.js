const {relative} = require('node:path');
const {inspect} = require('node:util');

function formatTestLocation({file, name}) {
  return `${relative('.', file ?? '')}: ${name}`;
}

/** A node:test reporter that prints only skipped tests, failures, console output and the totals. */
module.exports = async function* reportTestEvents(events) {
  for await (const {type, data} of events) {
    const error = data.details?.error;
    if (type === 'test:stdout' || type === 'test:stderr') {
      yield data.message;
    } else if (type === 'test:pass' && data.skip) {
      yield `SKIP ${formatTestLocation(data)} (${data.skip})\n`;
    } else if (type === 'test:fail' && error.failureType !== 'subtestsFailed') {
      yield `FAIL ${formatTestLocation(data)}\n${error.cause?.stack ?? inspect(error)}\n\n`;
    } else if (type === 'test:summary' && !data.file) {
      const {passed, failed, cancelled} = data.counts;
      yield `${passed} passed, ${failed + cancelled} failed\n`;
    }
  }
};
