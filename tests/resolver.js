const resolveWorklets = require('react-native-worklets/jest/resolver');

// Worklets compiled from these packages' CommonJS builds capture the whole
// react-native module. Metro uses their "react-native" field.
const sourceEntryPackages = ['@gorhom/bottom-sheet', 'react-native-sortables'];

// The react-native builds of these packages need XMLHttpRequest, which Jest lacks.
const nodeBuildPattern =
  /^(firebase\/(app|auth|firestore|functions)$|@firebase\/(?!auth$)|@grpc\/)/;

// The app's tests arrange their data through the server code, which needs these Node builds.
const serverPackagePattern = /^(uuid|jose|node-fetch)$/;

function filterPackage(manifest) {
  if (manifest.name === 'react-native')
    return {...manifest, exports: undefined};
  return sourceEntryPackages.includes(manifest.name)
    ? {...manifest, main: manifest['react-native']}
    : manifest;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: filterPackage,
    ...([nodeBuildPattern, serverPackagePattern].some(pattern =>
      pattern.test(request),
    ) && {
      conditions: ['node', 'require', 'default'],
    }),
  });
