// As babel-jest, but a module that compiles the same for iOS and Android is compiled once.
const babelJest = require("babel-jest");
const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");

const { isSameForBothPhones } = require("./same-output");
const toolsVersion = require("./tools-version");

const hashOf = (...parts) => createHash("sha1").update(parts.join("\0")).digest("hex");
const packagesVersion = hashOf(readFileSync(require.resolve("../../../package-lock.json")));

exports.createTransformer = (options) => ({
  process: babelJest.createTransformer(options).process,
  getCacheKey: (source, path, { instrument }) =>
    hashOf(
      toolsVersion,
      packagesVersion,
      path,
      source,
      instrument,
      isSameForBothPhones(source) || options.caller.platform,
    ),
});
