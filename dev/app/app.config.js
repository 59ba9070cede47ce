const { expo } = require('@formcoach/mobile/app.json');

// Expo resolves asset paths against this directory, so they are rebased onto the product's.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../../apps/mobile/assets/'));
