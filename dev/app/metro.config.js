module.exports = { ...require('@formcoach/mobile/metro.config'), projectRoot: __dirname };
