// Metro resolves an asset to a numeric identifier.
module.exports = 1;
