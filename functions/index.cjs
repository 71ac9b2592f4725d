// Firebase names each function after its key in `module.exports`. The bundle is made of ES module
// chunks, so that a function loads only its own handler.
module.exports = require('./lib/index.mjs').functions;
