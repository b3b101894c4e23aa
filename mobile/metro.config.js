const { getDefaultConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Sentry's wrapper omits its browser and server code, and adds the id that links a crash report
// to the bundle's source map.
module.exports = withSentryConfig(getDefaultConfig(__dirname), {
  includeWebFeedback: false,
  includeWebReplay: false,
  enableSourceContextInDevelopment: false,
});
