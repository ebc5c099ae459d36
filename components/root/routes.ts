// Read here, not by expo-router's own entry, so that two entry points can share one root.
export const routeContext = require.context("../../app", true, /\.tsx$/);
