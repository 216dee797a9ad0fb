exports.TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{js,ts,tsx}'];
