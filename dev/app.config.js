module.exports = {
  name: "Sorosoro",
  slug: "sorosoro-preview",
  version: require("../package.json").version,
  platforms: ["web"],
  web: { bundler: "metro", output: "single" },
  experiments: { reactCompiler: true },
};
