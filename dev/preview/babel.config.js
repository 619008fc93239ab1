module.exports = require('@zaure/mobile/babel.config');
