const { defineConfig } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')
const globals = require('globals')

/** Each layer imports only from the layers after it. */
const LAYERS = ['screens', 'components', 'hooks', 'store', 'localization', 'utils']
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'scripts']
const APP_FILES = ['index.js', 'App.js', 'services/**', ...LAYERS.map((layer) => `${layer}/**`)]

const DEVICE_MODULES = {
  regex:
    '^(expo-(camera|clipboard|constants|crypto|document-picker|file-system|haptics|' +
    'image-manipulator|keep-awake|localization|location|media-library|print|sensors|sharing|' +
    'splash-screen)|react-native-view-shot|expo)(/|$)',
  message: 'Only services/ imports device modules. Use the injected service.',
}
const FRAMEWORK_MODULES = {
  regex: '^(react|expo|@expo|@react)',
  message: 'This layer is plain JavaScript: no React and no Expo.',
}

const PHONE_SYNTAX_RULES = [
  {
    selector: "Identifier[name='__DEV__'], Literal[value='web']",
    message: 'Only dev/ branches on __DEV__ or the web platform. Inject a service.',
  },
  {
    selector: "Identifier[name='Buffer'], MemberExpression[object.name='crypto']",
    message: 'Hermes has no Buffer and no crypto.',
  },
  { selector: "Identifier[name='Intl']", message: 'Hermes has partial Intl. Use utils/format.' },
  {
    selector: 'CallExpression[callee.property.name=/^(toSorted|toLocale(Date|Time)?String)$/]',
    message: 'Hermes lacks this method or implements it differently on each platform.',
  },
  {
    selector: "Property[key.name='fontWeight'], JSXAttribute[name.name='fontWeight']",
    message: "Android ignores fontWeight for a custom font. Name the weight's family.",
  },
  {
    selector:
      "Property[key.name='points']:matches(CallExpression[callee.name='useAnimatedProps'] *)",
    message: 'The points prop is converted in JavaScript and does not animate. Animate d.',
  },
]
const CLOCK_SYNTAX_RULE = {
  selector:
    "NewExpression[callee.name='Date'][arguments.length=0], " +
    "MemberExpression[object.name='Date'][property.name='now']",
  message: 'Read the time from the clock service.',
}

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

const layerZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./${layer}`,
    from: [...LAYERS.slice(0, index), 'services']
      .filter((directory) => directory !== 'components')
      .map((directory) => `./${directory}`),
  })),
  {
    target: ['./hooks', './store', './localization', './utils', './services'],
    from: './components',
    except: ['./theme.js'],
  },
  { target: './services', from: ['./screens', './hooks'] },
  {
    target: ['./index.js', './App.js', './services', ...LAYERS.map((layer) => `./${layer}`)],
    from: DEVELOPMENT_DIRECTORIES.map((directory) => `./${directory}`),
  },
]

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  { rules: { 'no-console': 'error', 'prefer-const': 'error', eqeqeq: 'error' } },
  {
    files: APP_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RULES],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    rules: { 'no-restricted-syntax': ['error', ...PHONE_SYNTAX_RULES, CLOCK_SYNTAX_RULE] },
  },
  restrictImports(['App.js', 'screens/**', 'components/**', 'hooks/**'], [DEVICE_MODULES]),
  restrictImports(['store/**', 'localization/**', 'utils/**'], [FRAMEWORK_MODULES]),
  {
    files: ['scripts/**', 'test/**', 'plugins/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['scripts/**'], rules: { 'no-console': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
])
