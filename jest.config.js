const expoPreset = require('jest-expo/jest-preset');

const moduleNameMapper = {
  '\\.(jsondata|ttf)$': '<rootDir>/tests/support/asset-id.js',
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@generated/(.*)$': '<rootDir>/generated/$1',
  '^@tests/(.*)$': '<rootDir>/tests/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest-setup.ts'],
    transformIgnorePatterns: [...expoPreset.transformIgnorePatterns, '/node_modules/sql.js/'],
    moduleNameMapper,
  };
}

module.exports = {
  // The first screen test of a run also waits for Babel to transform the whole app.
  testTimeout: 120_000,
  // Screen tests grow a worker to several gigabytes, which it cannot free within Jest's 500 ms exit
  // timeout. A worker above this limit is restarted between test files.
  workerIdleMemoryLimit: '768MB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'node',
      roots: ['<rootDir>/scripts', '<rootDir>/tests'],
      testMatch: ['<rootDir>/{scripts,tests}/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/(?!hanviet-pinyin-words/)'],
      moduleNameMapper,
    },
  ],
};
