// Hermes, the JavaScript engine on phones, lacks these built-ins. Node and browsers have them, so
// code that used one would pass every test and then fail on a phone.

const message = 'Hermes, the JavaScript engine on phones, does not have it.';

const GIVES_AN_ITERATOR = [
  '[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]',
  '[object.callee.property.name="matchAll"]',
];

module.exports = {
  files: ['App.js', 'index.js', 'src/**/*.js'],
  ignores: ['**/*.web.js'],
  rules: {
    'no-restricted-properties': [
      'error',
      { property: 'toSorted', message },
      { object: 'Object', property: 'groupBy', message },
      { object: 'Map', property: 'groupBy', message },
      { object: 'Array', property: 'fromAsync', message },
    ],
    'no-restricted-globals': ['error', { name: 'Iterator', message }, { name: 'crypto', message }],
    'no-restricted-syntax': [
      'error',
      {
        selector: `MemberExpression[property.name!="next"]:matches(${GIVES_AN_ITERATOR})`,
        message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
      },
    ],
  },
};
