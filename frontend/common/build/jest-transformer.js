// As babel-jest, but a module that compiles the same for iOS and Android is compiled once.
const babelJest = require("babel-jest");
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");

const { isSameForBothApps, isSameForBothPhones } = require("./same-output");
const toolsVersion = require("./tools-version");

const hashOf = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const packagesVersion = hashOf(readFileSync(require.resolve("../../../package-lock.json")));

/** Published as plain CommonJS, and large. */
const READY_TO_RUN = /(expo-router[\\/]build(?![\\/]testing-library)|Renderer[\\/]implementations)[\\/].*\.js$/;

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  return {
    process: (source, path, settings) =>
      READY_TO_RUN.test(path) && isSameForBothApps(source) ? { code: source } : babel.process(source, path, settings),
    getCacheKey: (source, path, { instrument }) =>
      hashOf(
        toolsVersion,
        packagesVersion,
        path,
        source,
        instrument,
        isSameForBothPhones(source) || options.caller.platform,
      ),
  };
};
