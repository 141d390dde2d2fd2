module.exports = require("@expense/common/build/babel-config");
