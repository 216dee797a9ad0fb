const { noTextOutsideText } = require('./noTextOutsideText');
const { TEST_FILES } = require('./testFiles');

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const BROWSER_MESSAGE = 'src/ is phone code. Browser code belongs in dev/ or webview/.';
const CLOCK_MESSAGE = 'Take `now` as a parameter, or read it from the Clock service.';

const MISSING_GLOBALS = [
  'crypto',
  'Buffer',
  'WebAssembly',
  'Temporal',
  'Iterator',
  'CompressionStream',
  'DecompressionStream',
];
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'DOMParser',
];
const MISSING_STATIC_METHODS = [
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
  ['Array', 'fromAsync'],
  ['Uint8Array', 'fromBase64'],
  ['RegExp', 'escape'],
];

const RESTRICTED_SYNTAX = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    selector:
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
    message: HERMES_MESSAGE,
  },
  {
    // An iterator helper, such as `map.values().filter(...)`.
    selector:
      'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]' +
      "[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object']",
    message: HERMES_MESSAGE,
  },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: BROWSER_MESSAGE,
  },
];

const SYSTEM_CLOCK_SYNTAX = [
  { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: CLOCK_MESSAGE },
  { selector: "MemberExpression[object.name='Date'][property.name='now']", message: CLOCK_MESSAGE },
];

exports.phoneRuntimeConfigs = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { phone: { rules: { 'no-text-outside-text': noTextOutsideText } } },
    rules: {
      'phone/no-text-outside-text': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_STATIC_METHODS.map(([object, property]) => ({
          object,
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        {
          object: 'Date',
          property: 'parse',
          message: 'Hermes parses fewer formats. Use date-fns.',
        },
      ],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, ...SYSTEM_CLOCK_SYNTAX],
    },
  },
  {
    files: ['src/adapters/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX] },
  },
];
