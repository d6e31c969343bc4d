const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')

// A directory may import only from those after it.
const LAYERS = ['app', 'components', 'hooks', 'lib', 'utils', 'constants']
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e']

// NativeWind drops these classes on a phone, although a browser honours them.
const WEB_ONLY_CLASSES =
  '/(^|\\s)(space-[xy]-|divide-|bg-opacity-|grid-cols-|(grid|fixed|sticky|truncate)(\\s|$)|hover:)/'

// These set CSS variables or start animations. NativeWind remounts a view that gains one.
const REMOUNTING_CLASSES =
  '/(^|\\s|:)-?(rotate-|scale-|translate-|skew-|shadow|ring|animate-|transition)/'

// NativeWind styles only React Native's own components. A browser styles these too.
const UNSTYLED_COMPONENTS = '/^(Image|BlurView|LinearGradient|FlashList|Svg|Keyboard\\w+View)$/'

const USE_CALL_API = 'Use `useApiWrite` or `callApi`, which refuse a write while offline.'

function selectClasses(pattern) {
  return `:matches(JSXAttribute[name.name=/[cC]lassName$/], CallExpression[callee.name='clsx']) Literal[value=${pattern}]`
}

module.exports = defineConfig([
  { ignores: ['server', 'build', 'android', 'ios', '.expo', 'lib/api/schema.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['index.ts', ...LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`)],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'window',
        'document',
        'localStorage',
        ...['fetch', 'XMLHttpRequest'].map((name) => ({ name, message: USE_CALL_API }))
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: selectClasses(WEB_ONLY_CLASSES),
          message: 'NativeWind drops this class on a phone.'
        },
        {
          selector: selectClasses(REMOUNTING_CLASSES),
          message: 'This class can remount the view on a phone. Use `style`.'
        },
        {
          selector: `JSXOpeningElement:matches([name.name=${UNSTYLED_COMPONENTS}], [name.object.name='Animated']) > JSXAttribute[name.name=/[cC]lassName$/]`,
          message: 'NativeWind drops the classes of this component on a phone. Use `style`.'
        },
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}/]',
          message: 'Use a colour from constants/tokens.json.'
        }
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./${layer}`,
              from: LAYERS.slice(0, index + 1).map((higherLayer) => `./${higherLayer}`)
            })),
            { target: '.', from: DEVELOPMENT_DIRECTORIES.map((directory) => `./${directory}`) },
            { target: '.', from: './server', except: ['./src/rules'] }
          ]
        }
      ]
    }
  },
  {
    files: LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`),
    ignores: ['lib/api/client.ts', 'app/App.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'axios', message: USE_CALL_API },
        { name: '@/lib/api/client', importNames: ['httpClient'], message: USE_CALL_API },
        { name: '@tanstack/react-query', importNames: ['useMutation'], message: USE_CALL_API }
      ]
    }
  },
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } }
])
