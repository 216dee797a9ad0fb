const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

const resolveNode = require('./nodeResolver');

/** Returns a resolver that runs `outerResolver`, which delegates to `innerResolver`. */
function chainResolvers(outerResolver, innerResolver) {
  return (request, options) =>
    outerResolver(request, {
      ...options,
      defaultResolver: (path, innerOptions) =>
        innerResolver(path, { ...innerOptions, defaultResolver: options.defaultResolver }),
    });
}

module.exports = [resolveNode, resolveWorklets, resolveReactNative].reduce(chainResolvers);
