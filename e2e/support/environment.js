const { randomBytes } = require("node:crypto");
const { existsSync } = require("node:fs");
const path = require("node:path");

const API_PORT = 8100;
const PREVIEW_PORT = 8101;
const API_URL = `http://127.0.0.1:${API_PORT}`;
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// Playwright's workers inherit the variable, so they use the name that the main process generated.
process.env.E2E_DATABASE_NAME ??= `sorosoro_e2e_${randomBytes(4).toString("hex")}`;
const DATABASE_NAME = process.env.E2E_DATABASE_NAME;

function getDatabaseUrl() {
  const databaseUrl = new URL(process.env.DATABASE_URL || "postgresql:///");
  databaseUrl.pathname = `/${DATABASE_NAME}`;
  return databaseUrl.href;
}

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

module.exports = { API_PORT, API_URL, DATABASE_NAME, PREVIEW_PORT, findChromium, getDatabaseUrl };
