const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// The showcase scenario's notes.
config.resolver.assetExts.push('md');

module.exports = config;
