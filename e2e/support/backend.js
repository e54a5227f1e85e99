// Sets up test data through the server's public interfaces: its HTTP API and the sorosoro command.

import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";

import { API_URL, getDatabaseUrl } from "./environment";

const ALL_DAY = [{ start_time: "00:00", end_time: "24:00" }];
const ALWAYS_OPEN = {
  weekly: Object.fromEntries(["mon", "tue", "wed", "thu", "fri", "sat", "sun"].map((weekday) => [weekday, ALL_DAY])),
};

export async function callApi(account, method, path, body) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      "Content-Type": "application/json",
      ...(account && { Authorization: `Bearer ${account.access_token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}

function runCommand(command, options, stdin) {
  const args = Object.entries(options).map(([name, value]) => (value === true ? `--${name}` : `--${name}=${value}`));
  const env = { ...process.env, DATABASE_URL: getDatabaseUrl() };
  return execFileSync("server/.venv/bin/sorosoro", [command, ...args], { env, input: stdin, encoding: "utf8" }).trim();
}

export function generateCredentials() {
  return { email: `${randomUUID()}@example.com`, password: randomUUID() };
}

export async function createMember(displayName = "Aoi") {
  const credentials = generateCredentials();
  const session = await callApi(null, "POST", "/auth/signup", {
    ...credentials,
    display_name: displayName,
    language: "en",
  });
  return { ...credentials, ...session };
}

/** Returns the id of a facility with every feature flag off. */
export function createBareFacility(options) {
  const defaults = {
    name: "Trattoria Luce",
    category: "restaurant",
    address: "1-8 Jinnan",
    lat: 43.06,
    lng: 141.35,
    phone: "03-0000-0100",
  };
  return runCommand("create-facility", { ...defaults, ...options });
}

export async function createStaff(facilityId) {
  const credentials = generateCredentials();
  const options = {
    "facility-id": facilityId,
    email: credentials.email,
    "display-name": "Kenji",
    "password-stdin": true,
  };
  runCommand("create-staff", options, credentials.password);
  return { ...credentials, ...(await callApi(null, "POST", "/auth/login", credentials)) };
}

/** Returns a facility that is always open with every feature flag on, and its staff account. */
export async function createOpenFacility(options) {
  const staff = await createStaff(createBareFacility(options));
  const facility = await callApi(staff, "PATCH", "/staff/facility", {
    hours: ALWAYS_OPEN,
    queue_enabled: true,
    reserve_enabled: true,
    takeout_enabled: true,
    auto_confirm: true,
    avg_service_minutes: 5,
  });
  return { facility, staff };
}

export function getJapanDate(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * 86_400_000).toLocaleDateString("sv", { timeZone: "Asia/Tokyo" });
}

/** The default start is two days ahead, so that it is outside the cancel window at any hour. */
export function createSlot(staff, { startsAt = `${getJapanDate(2)}T18:30:00+09:00`, capacity = 4 } = {}) {
  return callApi(staff, "POST", "/staff/slots", { starts_at: startsAt, capacity });
}
