// Builds dist/ when npm makes a package of this repository: for `npm pack`, or to install it from a git URL.
import { resolve } from "node:path";

import { buildAll, install, root } from "./prepare.mjs";

// npm also runs this after every install inside a clone, which needs no build.
const insideClone = resolve(process.env.INIT_CWD ?? root).startsWith(resolve(root));
if (!insideClone || ["pack", "publish"].includes(process.env.npm_command)) {
  install();
  buildAll();
}
