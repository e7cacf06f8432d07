// Runs the Python of server/.venv in server/, with this script's arguments.
const { spawn } = require("node:child_process");
const { existsSync } = require("node:fs");
const path = require("node:path");

const serverDirectory = path.join(__dirname, "..", "server");
const pythonPath = path.join(serverDirectory, ".venv", "bin", "python");

if (!existsSync(pythonPath)) {
  console.error(
    "server/.venv does not exist. Install the server's packages with:\n" +
      "  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt"
  );
  process.exit(1);
}

const child = spawn(pythonPath, process.argv.slice(2), { cwd: serverDirectory, stdio: "inherit" });
child.on("exit", (exitCode) => process.exit(exitCode ?? 1));
process.on("SIGTERM", () => child.kill("SIGTERM"));
// The terminal sends SIGINT to the child too. Stay alive until the child has shut down.
process.on("SIGINT", () => {});
