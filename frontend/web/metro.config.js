module.exports = require("@expense/common/build/metro-config")(__dirname);
