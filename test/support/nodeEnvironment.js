const { TestEnvironment } = require('jest-environment-node');

const { extendEnvironment } = require('./extendEnvironment');

module.exports = extendEnvironment(TestEnvironment);
