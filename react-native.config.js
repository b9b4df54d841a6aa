const { existsSync } = require('node:fs');

// Crashlytics adds a build step that uploads symbols, and fails the iOS build where Firebase's file is missing.
const withoutUpload = { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } };

module.exports = { dependencies: existsSync(`${__dirname}/GoogleService-Info.plist`) ? {} : withoutUpload };
