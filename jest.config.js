const { availableParallelism } = require('node:os');

const shippedUntranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@bam.tech',
  '@dr.pogodin',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: 'react-native',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/rules'],
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${shippedUntranspiled.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  // The default leaves a core idle, which on two cores doubles the time.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
};
