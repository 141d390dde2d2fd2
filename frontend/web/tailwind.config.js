module.exports = require("@expense/common/theme/tailwind-config");
