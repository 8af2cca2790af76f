const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// Their React Native builds are ES modules or need XMLHttpRequest. Jest runs their Node builds.
const NODE_BUILD_PACKAGE = /^(axios|immer|react-redux|@reduxjs\/toolkit|lucide-react-native)($|\/)/;

/** As in Metro: the bottom sheet's worklets work only when they are compiled from its source. */
function selectEntryPoint(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

module.exports = (request, options) =>
  resolveForReanimated(request, {
    ...options,
    packageFilter: selectEntryPoint,
    conditions: NODE_BUILD_PACKAGE.test(request)
      ? ['node', 'require', 'default']
      : options.conditions,
    defaultResolver: (path, nextOptions) =>
      resolveForReactNative(path, { ...nextOptions, defaultResolver: options.defaultResolver }),
  });
