module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['assets/', 'build/', 'vendor/'],
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['*.test.*', 'test/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
  ],
};
