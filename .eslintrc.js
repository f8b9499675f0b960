// Each layer may import only the layers after it.
const LAYERS = [
  'routes',
  'screens',
  'components',
  'hooks',
  'services',
  'shared',
  'network',
  'domain',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map(higherLayer => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    except: ['./api/schema.generated.ts'],
  })),
);

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['server/', '*.generated.ts'],
  settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'always',
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            name: 'lucide-react-native',
            allowTypeImports: true,
            message: 'Import lucide-react-native/icons/<name>. The root module bundles every icon.',
          },
        ],
      },
    },
    {
      files: ['./index.js', 'src/**'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: {
        'no-console': 'error',
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, { target: '.', from: ['./dev', './e2e', './test'] }] },
        ],
      },
    },
  ],
};
