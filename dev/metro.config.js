const { createMetroConfig } = require('../scripts/support/createMetroConfig');

module.exports = createMetroConfig(__dirname);
