import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'Production code must not import from dev/ or test/.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(@notifee/|@bam\\.tech/|@dr\\.pogodin/|@react-native-(async-storage|clipboard|community|documents)/|react-native-(blob-util|camera-kit|haptic-feedback|image-picker|keychain|localize|pdf|permissions|share)$)',
  message: 'Import native packages only in src/services/device/.',
};
const FIREBASE_IMPORTS = {
  regex: '^firebase/',
  message: 'Import the Firebase SDK only in src/services/.',
};

function forbidLayers(...layerNames) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layerNames.join('|')})(/|$)`,
    message: 'Imports run one way: screens, components, hooks and stores, services, domain.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['android/', 'ios/', '.dastak/', '**/functions/lib/', 'functions/generated/']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      globals: Object.fromEntries(
        ['require', 'module', 'process', '__dirname'].map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      'no-console': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-literals': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  { files: ['functions/src/**'], rules: { 'no-console': 'error' } },
  restrictImports(['index.js', 'functions/src/**']),
  restrictImports(['src/**'], NATIVE_IMPORTS, FIREBASE_IMPORTS),
  restrictImports(
    ['src/navigation/**', 'src/screens/**'],
    NATIVE_IMPORTS,
    FIREBASE_IMPORTS,
    forbidLayers('app'),
  ),
  restrictImports(['src/components/**'], NATIVE_IMPORTS, FIREBASE_IMPORTS, forbidLayers('screens')),
  restrictImports(
    ['src/hooks/**', 'src/stores/**'],
    NATIVE_IMPORTS,
    FIREBASE_IMPORTS,
    forbidLayers('screens', 'components', 'app'),
  ),
  restrictImports(
    ['src/services/**'],
    forbidLayers('screens', 'components', 'hooks', 'stores', 'app'),
  ),
  restrictImports(['domain/**'], {
    regex: '^(node:|firebase|react|@/)',
    message: 'domain performs no I/O and depends on no platform.',
  }),
  {
    // Tests need no type annotations, so values without a declared type are allowed there.
    files: ['test/**/*.{ts,tsx}'],
    ignores: ['test/fakes/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
