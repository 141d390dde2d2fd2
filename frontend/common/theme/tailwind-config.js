const { join } = require("node:path");

const palette = require("./palette.json");

const kebab = (role) => role.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)).join(" ");
const variables = (scheme) =>
  Object.fromEntries(Object.entries(scheme).map(([role, hex]) => [`--${kebab(role)}`, channels(hex)]));
const roleColours = Object.keys(palette.light).map((role) => [
  kebab(role),
  `rgb(var(--${kebab(role)}) / <alpha-value>)`,
]);

module.exports = {
  content: [join(__dirname, "../../*/!(node_modules|android|ios|dist|test)/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  theme: { extend: { colors: Object.fromEntries(roleColours), borderRadius: { card: "20px" } } },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(palette.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(palette.dark) },
      }),
  ],
};
