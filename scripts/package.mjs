// Builds dist/ when npm makes a package of this repository: for `npm pack`, or to install it from a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { join, resolve } from "node:path";

import { buildAll, install, root } from "./prepare.mjs";

const { env } = process;

/** With `--global` and a git URL, npm links its temporary clone where the package belongs, and then deletes the clone. */
function unlinkTemporaryClone() {
  if (env.npm_config_global !== "true" || !realpathSync(root).startsWith(realpathSync(env.npm_config_cache))) return;
  const lib = process.platform === "win32" ? "" : "lib";
  const place = join(env.npm_config_global_prefix, lib, "node_modules", env.npm_package_name);
  if (!existsSync(place) || realpathSync(place) !== realpathSync(root)) return;
  unlinkSync(place);
  mkdirSync(place);
}

// npm also runs this after every install inside a clone, which needs no build.
const insideClone = resolve(env.INIT_CWD ?? root).startsWith(resolve(root));
if (!insideClone || ["pack", "publish"].includes(env.npm_command)) {
  install();
  buildAll();
  unlinkTemporaryClone();
}
