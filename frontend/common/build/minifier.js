const esbuild = require("esbuild");
const terser = require("terser");

const LETTERS = "etnroiaslcudfphmgvybwxkjqzETNROIASLCUDFPHMGVYBWXKJQZ";
// The same short names in every module compress better than names fitted to each.
const nameOf = (n) =>
  LETTERS[n % LETTERS.length] + (n < LETTERS.length ? "" : nameOf(Math.floor(n / LETTERS.length) - 1));
const RENAME_ONLY = { compress: false, mangle: { nth_identifier: { get: nameOf } }, format: { comments: false } };

/** For browser builds, which ship no source maps. esbuild simplifies many times faster than Terser, which only renames. */
module.exports = async ({ code }) => {
  const simplified = await esbuild.transform(code, { minifySyntax: true, minifyWhitespace: true, target: "es2022" });
  return { code: (await terser.minify(simplified.code, RENAME_ONLY)).code };
};
