// Fails when server/openapi.json or src/api/generated/ differs from what the server's code produces.

import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync, rmSync } from "node:fs";

// Inside the repository, so that the generator reads the same tsconfig.json as for the committed output.
const OUTPUT_DIRECTORY = "dist/generated-api";

function reportStalePath(path) {
  console.error(`${path} is stale. Run: npm run generate:api`);
  process.exitCode = 1;
}

const expectedDocument = execFileSync(".venv/bin/python", ["-m", "dev.export_openapi"], { cwd: "server" });
if (!expectedDocument.equals(readFileSync("server/openapi.json"))) reportStalePath("server/openapi.json");

execFileSync("npx", ["openapi-ts", "--output", OUTPUT_DIRECTORY]);
const comparison = spawnSync("git", ["diff", "--no-index", "--quiet", OUTPUT_DIRECTORY, "src/api/generated"]);
if (comparison.status !== 0) reportStalePath("src/api/generated/");
rmSync(OUTPUT_DIRECTORY, { recursive: true });
