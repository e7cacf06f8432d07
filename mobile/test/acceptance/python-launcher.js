const path = require("node:path");

exports.PYTHON_LAUNCHER = path.join(__dirname, "../../../scripts/python.js");
