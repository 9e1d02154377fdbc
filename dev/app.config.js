const { expo } = require("../mobile/app.json");

// This project only serves JavaScript. The binary is built from mobile/, with its plugins and icons.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  platforms: expo.platforms,
  userInterfaceStyle: expo.userInterfaceStyle,
};
