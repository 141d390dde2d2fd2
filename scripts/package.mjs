// Builds dist/ when npm makes a package of this repository: for `npm pack`, or to install it from a git URL.
import { resolve } from "node:path";

import { buildAll, install, root } from "./prepare.mjs";

// In that case npm puts a link to its temporary clone over the folder that it is still filling.
if (process.env.npm_config_global === "true" && process.env._PACOTE_NO_PREPARE_) {
  console.error("npm cannot build a git URL with --global. Run `npm pack <URL>`, and install that tarball globally.");
  process.exit(1);
}

// npm also runs this after every install inside a clone, which needs no build.
const insideClone = resolve(process.env.INIT_CWD ?? root).startsWith(resolve(root));
if (!insideClone || ["pack", "publish"].includes(process.env.npm_command)) {
  install();
  buildAll();
}
