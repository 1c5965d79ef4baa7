const TEST = '\\.test\\.tsx?$';
const APP = '^(App/|App\\.tsx|index\\.tsx)';
const SHIPPED = `${APP}|^(domain|functions|operator)/`;

const packages = (...names) => `node_modules/(${names.join('|')})/`;

const FIREBASE = packages('firebase', '@firebase');
const FIREBASE_SERVER = packages('firebase-admin', 'firebase-functions');
const DEVICE = packages(
  '@react-native-async-storage',
  'react-native-compressor',
  'expo-(audio|file-system|image-picker|linking|location|network|notifications|print|sharing|web-browser)',
);

const forbid = (name, comment, from, to) => ({
  name,
  comment,
  severity: 'error',
  from: { ...from, pathNot: [TEST, from.pathNot ?? []].flat() },
  to,
});

module.exports = {
  forbidden: [
    forbid(
      'nothing-shipped-imports-dev',
      'The release must work with dev/ deleted.',
      { path: SHIPPED },
      { path: '^(dev|tests|bench|scripts)/' },
    ),
    forbid(
      'nothing-shipped-needs-dev-packages',
      'A production install leaves these out.',
      { path: SHIPPED },
      { dependencyTypes: ['npm-dev'], dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'domain-is-pure',
      'The app, the functions and the operator all run domain/.',
      { path: '^domain/' },
      {
        path: [
          APP,
          '^(functions|operator)/',
          FIREBASE,
          FIREBASE_SERVER,
          'node_modules/@?(react|expo)',
        ],
      },
    ),
    forbid(
      'no-node-on-a-phone',
      "A phone has none of Node's own modules.",
      { path: [APP, '^domain/'] },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'app-holds-no-server-code',
      'What both need belongs in domain/.',
      { path: APP },
      { path: ['^(functions|operator)/', FIREBASE_SERVER] },
    ),
    forbid(
      'server-holds-no-app-code',
      "Web pages and PDFs share only the app's words.",
      { path: '^(functions|operator)/' },
      {
        path: [APP, FIREBASE],
        pathNot: '^App/(i18n/languageNames\\.ts|i18n/\\w\\w/.+)$',
      },
    ),
    forbid(
      'only-services-reach-outside',
      'Firebase, storage and device modules sit behind App/services.',
      { path: APP, pathNot: '^App/services/' },
      { path: [FIREBASE, DEVICE], dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'data-goes-one-way',
      'A screen uses a hook, and a hook uses a service.',
      { path: '^App/(services|state|hooks)/' },
      { path: '^App/(screens|components|navigation)/', dependencyTypesNot: ['type-only'] },
    ),
    forbid(
      'services-use-no-hooks',
      'A service must work outside React.',
      { path: '^App/(services|state)/' },
      { path: '^App/hooks/' },
    ),
    forbid(
      'no-cycles',
      'In a cycle, what a module sees depends on which one was loaded first.',
      { pathNot: 'node_modules' },
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'every-import-resolves',
      'An import that leads nowhere escapes every other rule.',
      {},
      { couldNotResolve: true },
    ),
    forbid(
      'every-package-is-declared',
      "Another package's dependency can go with its next release.",
      {},
      { dependencyTypes: ['npm-no-pkg'], dependencyTypesNot: ['type-only'] },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^dev/(functions/lib|dist)/' },
    combinedDependencies: true,
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
