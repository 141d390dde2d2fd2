import { fileURLToPath } from "node:url";

// This file and its bundle in dist/server both lie two folders below the package's root.
export const packagePath = (path: string): string => fileURLToPath(new URL(`../../${path}`, import.meta.url));
