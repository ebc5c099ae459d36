const { firebaseFiles } = require("./plugins/firebase-files");

const UNLINKED = { platforms: { ios: null, android: null } };

// Crashlytics' native build steps fail without the Firebase files.
module.exports = {
  dependencies: firebaseFiles
    ? {}
    : {
        "@react-native-firebase/app": UNLINKED,
        "@react-native-firebase/crashlytics": UNLINKED,
      },
};
