// Paper's list of the module behind each export lacks the themes, and one name that is not listed brings in all of Paper.
const list = require("react-native-paper/lib/mappings.json");

const themes = ["MD3DarkTheme", "MD3LightTheme"].map((name) => [name, { path: "lib/module/styles/themes", name }]);

module.exports = { ...list, mappings: { ...list.mappings, ...Object.fromEntries(themes) } };
