const { expo } = require('../app.json');

const fromRoot = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));

module.exports = { ...fromRoot, experiments: { ...expo.experiments, typedRoutes: false } };
