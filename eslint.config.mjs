import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

export default [
  { ignores: ['dist', 'android', 'ios', '.data', 'test-results', 'bench/.peers'] },
  ...reactNative.map(({ plugins: { '@typescript-eslint': _own, ...plugins } = {}, ...config }) => ({
    ...config,
    plugins,
  })),
  ...typescript.configs.recommended.map(config => ({ ...config, files: ['**/*.{ts,tsx,mts}'] })),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  { files: ['**/*.mjs'], languageOptions: { parser: typescript.parser } },
];
