module.exports = { __esModule: true, default: "Icon" };
