const { cpSync } = require('node:fs');
const path = require('node:path');

// Expo serves static files only from a directory inside the project, so the product's are copied here.
cpSync(path.join(__dirname, '../../apps/mobile/public'), path.join(__dirname, 'public'), { recursive: true });

module.exports = { ...require('@formcoach/mobile/metro.config'), projectRoot: __dirname };
