// Babel writes an app's settings and the platform into a module only where its source asks for them.
const ASKS_FOR_APP = /EXPO_|APP_MANIFEST|use dom/;
const ASKS_FOR_PLATFORM = /Platform/;

exports.isSameForBothApps = (source) => !ASKS_FOR_APP.test(source);
exports.isSameForBothPhones = (source) => !ASKS_FOR_APP.test(source) && !ASKS_FOR_PLATFORM.test(source);
