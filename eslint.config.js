import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**"];

/** Each part of the product, and the only other parts that it may import. */
const MAY_IMPORT = {
  domain: [],
  reader: ["domain"],
  "reader/fields": ["domain"],
  backend: ["domain", "reader"],
  "frontend/common": ["domain"],
  "frontend/web": ["common", "domain"],
  "frontend/phone": ["common", "domain", "reader/fields"],
};
const RUNS_ON_THE_PHONE = ["domain", "reader/fields"];

const importDirection = Object.entries(MAY_IMPORT).map(([part, allowed]) => {
  const names = [part.replace("frontend/", ""), ...allowed].join("|");
  const message = `${part} may import only: ${allowed.join(", ") || "nothing"}.`;
  const patterns = [
    { regex: `^@expense/(?!(${names})(/|$))`, message },
    { regex: "^(\\.\\./)+(domain|reader|backend|frontend|common|phone|web)/", message },
  ];
  if (RUNS_ON_THE_PHONE.includes(part)) {
    patterns.push({ regex: "^(node:|(\\.\\./)+(ocr|documents|workers)/)", message: `${part} also runs on the phone.` });
  }
  return {
    files: [`${part}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
});

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".cache", "data", "test-results", "frontend/phone/{android,ios}"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver({ project: "{.,frontend/*}/tsconfig.json" })],
    },
    rules: {
      "import-x/no-cycle": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "no-irregular-whitespace": ["error", { skipRegExps: true, skipTemplates: true }],
      eqeqeq: ["error", "smart"],
    },
  },
  { files: ["**/*.{js,mjs,cjs}"], languageOptions: { globals: globals.node } },
  {
    // Metro, Babel, Tailwind and Jest load CommonJS, and Jest's mock factories cannot use imports.
    files: ["frontend/**/*.{js,cjs}", "frontend/**/test/**"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["frontend/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  importDirection,
);
