// Starts the development server, and either the browser preview or, with --device, Metro for a development build.

import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";

import concurrently from "concurrently";

const API_PORT = 8000;
const METRO_PORT = 8081;
const PYTHON = ".venv/bin/python";
const isDevice = process.argv.includes("--device");

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)?.address ??
    exitWithError("This computer has no network address. Set API_URL to an address that the phone can reach.")
  );
}

if (spawnSync(PYTHON, ["-c", "import sorosoro.main"], { cwd: "server" }).status !== 0) {
  exitWithError(
    "The server's packages are missing. Install them with:\n" +
      "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock -e server",
  );
}

const apiUrl = isDevice
  ? (process.env.API_URL ?? `http://${getLanAddress()}:${API_PORT}`)
  : `http://localhost:${API_PORT}`;

console.log("Preparing the database and the demo data…");
if (spawnSync(PYTHON, ["-m", "dev.prepare"], { cwd: "server", stdio: "inherit" }).status !== 0) process.exit(1);

console.log(`\n  API      ${apiUrl}`);
console.log(
  isDevice
    ? `  Metro    http://${new URL(apiUrl).hostname}:${METRO_PORT}`
    : `  Preview  http://localhost:${METRO_PORT}`,
);
console.log("  Logins   dev/README.md\n");

const serverCommand = `${PYTHON} -m dev.serve --host ${isDevice ? "0.0.0.0" : "127.0.0.1"} --port ${API_PORT}`;
const appCommand = `expo start ${isDevice ? "--dev-client" : "dev --web --localhost"} --port ${METRO_PORT}`;

const { result } = concurrently(
  [
    { name: "server", command: serverCommand, cwd: "server", env: { PYTHONUNBUFFERED: "1" } },
    { name: "app", command: appCommand, env: { API_URL: apiUrl } },
  ],
  { killOthersOn: ["failure", "success"], prefixColors: "auto" },
);
await result.catch(() => process.exit(1));
