const { resolve } = require('node:path');

const config = require('../scripts/metro')(__dirname);
config.watchFolders = [resolve(__dirname, '..')];
module.exports = config;
