const { once } = require("node:events");

/** Stops the test server, and waits until it has dropped its database. */
module.exports = async function stopServer() {
  const { serverProcess } = globalThis;
  if (serverProcess.kill("SIGTERM")) await once(serverProcess, "exit");
};
