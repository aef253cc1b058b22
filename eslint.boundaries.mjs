export const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A feature may import only features of earlier rows, which rules out cycles. */
const FEATURE_LAYERS = [
  ['auth', 'plans', 'records', 'attachments'],
  ['mail', 'organisation', 'notifications'],
  ['customers', 'sync', 'audit', 'company', 'workflow', 'sla', 'dispatch'],
  ['triage', 'tasks'],
  ['tickets'],
  ['callbacks', 'portal'],
  ['calendar', 'time', 'customer-detail', 'recurring', 'search', 'settings'],
  ['home', 'more'],
];

function forbidImport(regex, message) {
  return {regex, message};
}

const DEV = forbidImport(
  '^@servitakt/(dev|preview)|(^|/)dev/',
  'Production code must not import dev/.',
);
const SERVER = forbidImport(
  '^(@servitakt/functions|firebase-admin|firebase-functions|node:)',
  'This is server code.',
);
const APP = forbidImport(
  '^(@servitakt/mobile|@app/|react|expo)',
  'This is app code.',
);
const FIREBASE = forbidImport(
  '^@?firebase/',
  'Only mobile/src/firebase imports the Firebase SDK.',
);
const ICON_BARREL = {
  ...forbidImport(
    '^lucide-react-native$',
    'Import lucide-react-native/icons/<name>: the barrel adds 2.7 MB.',
  ),
  allowTypeImports: true,
};
const FEATURES = forbidImport(
  '(^@app|\\.\\.)/features/',
  'Shared code must not import a feature.',
);
const FEATURE_INTERNALS = forbidImport(
  '^@app/features/[^/]+/',
  'Import a feature through its index.ts.',
);
const DATA_ACCESS = {
  ...forbidImport(
    '^@app/firebase/',
    'Screens and components reach the server through a hook.',
  ),
  allowTypeImports: true,
};
const MOBILE = [DEV, SERVER, ICON_BARREL, FEATURE_INTERNALS];

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

function restrictFeature(feature, layerIndex) {
  const forbiddenFeatures = FEATURE_LAYERS.slice(layerIndex).flat().join('|');
  const patterns = [
    ...MOBILE,
    FIREBASE,
    forbidImport(
      `^@app/features/(${forbiddenFeatures})$`,
      'This feature is not in an earlier row of FEATURE_LAYERS.',
    ),
    forbidImport(
      `^(\\.\\./)+(${FEATURE_LAYERS.flat().join('|')})(/|$)`,
      'Import another feature as @app/features/<name>.',
    ),
  ];
  return [
    restrictImports(`mobile/src/features/${feature}/**/*.{ts,tsx}`, patterns),
    restrictImports(
      `mobile/src/features/${feature}/{screens,components}/**/*.{ts,tsx}`,
      [...patterns, DATA_ACCESS],
    ),
  ];
}

export const importBoundaries = [
  restrictImports('domain/**/*.ts', [DEV, SERVER, APP, FIREBASE]),
  restrictImports('functions/**/*.ts', [DEV, APP, FIREBASE]),
  restrictImports('mobile/src/**/*.{ts,tsx}', [...MOBILE, FIREBASE, FEATURES]),
  restrictImports('mobile/src/{App.tsx,navigation/**/*.tsx}', [
    ...MOBILE,
    FIREBASE,
  ]),
  restrictImports('mobile/src/firebase/**/*.ts', [...MOBILE, FEATURES]),
  ...FEATURE_LAYERS.flatMap((features, layerIndex) =>
    features.flatMap(feature => restrictFeature(feature, layerIndex)),
  ),
];
