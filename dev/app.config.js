const { expo } = require('../app.json');

const fromRoot = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...fromRoot, experiments: { ...expo.experiments, typedRoutes: false } };
