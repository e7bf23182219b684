const path = require('node:path');

/** Replaces an asset with its file name, which stands in for Metro's asset ID. */
module.exports = {
  process: (_source, filePath) => ({
    code: `module.exports = ${JSON.stringify(path.basename(filePath))};`,
  }),
};
