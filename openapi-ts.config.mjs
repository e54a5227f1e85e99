import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: "src/api/generated",
  logs: { file: false, level: "silent" },
  plugins: [
    { name: "@hey-api/client-axios", throwOnError: true },
    "@hey-api/typescript",
    "@hey-api/sdk",
    // Forms validate with these schemas, so each limit is declared once, on the server.
    { name: "zod", requests: false, responses: false },
  ],
});
