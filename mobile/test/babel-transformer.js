const babelJest = require("babel-jest");

/**
 * babel-jest, with a cache key that omits Jest's project configuration. The unit and acceptance
 * suites differ in that configuration, and would otherwise each compile React Native.
 */
exports.createTransformer = (babelOptions) => {
  const transformer = babelJest.createTransformer(babelOptions);
  return {
    ...transformer,
    getCacheKey: (sourceText, sourcePath, options) =>
      transformer.getCacheKey(sourceText, sourcePath, { ...options, configString: "" })
  };
};
