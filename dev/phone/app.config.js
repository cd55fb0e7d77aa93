const { name, slug, version, scheme, platforms } = require('../../app.config.js');

module.exports = { name, slug, version, scheme, platforms };
