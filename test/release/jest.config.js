module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/release/*.test.ts'],
  transform: {'\\.ts$': '@swc/jest'},
  testTimeout: 900_000,
  maxWorkers: 1,
  verbose: true,
};
