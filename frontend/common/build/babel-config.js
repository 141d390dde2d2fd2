const PACKAGE = /[\\/]node_modules[\\/]/;

module.exports = (api) => {
  // Only a phone runs worklets on a second thread. Elsewhere the libraries need no copy of each as text.
  const onPhone = api.caller((caller) => caller?.bundler === "metro" && caller.platform !== "web");
  const worklets = { plugins: ["react-native-worklets/plugin"] };
  return {
    // `nativewind/babel` would add the JSX and worklets plugins a second time, so its own plugin is named alone.
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind", worklets: false, reanimated: false }]],
    plugins: [
      "react-native-css-interop/dist/babel-plugin",
      ["react-native-paper/babel", { mappings: require.resolve("./paper-modules") }],
    ],
    overrides: [onPhone ? worklets : { ...worklets, exclude: (file) => PACKAGE.test(file ?? "") }],
  };
};
