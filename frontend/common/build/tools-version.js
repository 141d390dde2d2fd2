const { createHash } = require("node:crypto");
const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

/** Changes with any file of this folder. Metro and Jest watch only the one-line configs that point here. */
module.exports = readdirSync(__dirname)
  .reduce((hash, file) => hash.update(readFileSync(join(__dirname, file))), createHash("sha256"))
  .digest("hex");
