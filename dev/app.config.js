// The paths in app.json start one folder up.
module.exports = JSON.parse(JSON.stringify(require('../app.json')).replaceAll('"./', '"../'));
