// Metro keys its cache by app and platform. This one lies behind it, for modules that compile the same for several.
const { FileStore, stableHash } = require("@expo/metro/metro-cache");
const { unstable_transformerPath } = require("expo/metro-config");
const { tmpdir } = require("node:os");
const { join } = require("node:path");

const { isSameForBothApps, isSameForBothPhones } = require("./same-output");

const expo = require(unstable_transformerPath);

const SCRIPT_OUTSIDE_APP = /^\.\..*\.[cm]?[jt]sx?$/;

// Inside Metro's folder, so that `--clear` empties it too.
const store = new FileStore({ root: join(tmpdir(), "metro-cache", "shared") });
const underWay = new Map();
let toolsKey;

async function storedOr(key, compile) {
  const stored = await store.get(key);
  if (stored) return stored;
  const result = await compile();
  await store.set(key, result);
  return result;
}

async function transform(config, projectRoot, filename, data, options) {
  const compile = () => expo.transform(config, projectRoot, filename, data, options);
  const source = data.toString();
  if (options.dev || !SCRIPT_OUTSIDE_APP.test(filename) || !isSameForBothApps(source)) return compile();

  toolsKey ??= expo.getCacheKey({ ...config, _expoRelativeProjectRoot: "", publicPath: "" }, { projectRoot });
  const { baseUrl, ...customTransformOptions } = options.customTransformOptions;
  const platform = options.platform !== "web" && isSameForBothPhones(source) ? "phone" : options.platform;
  const key = stableHash([toolsKey, filename, source, { ...options, customTransformOptions, platform }]);

  // iOS and Android are bundled side by side.
  const id = key.toString("hex");
  if (underWay.has(id)) return structuredClone(await underWay.get(id));
  const result = storedOr(key, compile).finally(() => underWay.delete(id));
  underWay.set(id, result);
  return result;
}

module.exports = { ...expo, transform };
