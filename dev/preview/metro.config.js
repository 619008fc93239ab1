const createMetroConfig = require('@zaure/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
