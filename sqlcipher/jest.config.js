const rootConfig = require('../jest.config');

module.exports = {
  ...rootConfig,
  rootDir: '..',
  roots: [...rootConfig.roots, '<rootDir>/sqlcipher'],
  testMatch: ['<rootDir>/sqlcipher/*.test.ts'],
};
