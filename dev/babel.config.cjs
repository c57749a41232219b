module.exports = require('../apps/daysheaf/babel.config.cjs');
