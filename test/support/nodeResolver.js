module.exports = (request, options) => {
  // Jest 29 misreads the wildcard in this package's exports map. Node and Metro read it correctly.
  if (request.startsWith('chrono-node/')) return require.resolve(request);
  return options.defaultResolver(request, options);
};
