const DEFAULT_SETTINGS = {
  api: `http://${location.hostname}:8000`,
  location: "granted",
  position: "35.659,139.7005",
  push: "granted",
  network: "online",
};

// A query parameter sets a value for the browser tab, so that it survives navigation and reloads.
for (const [name, value] of new URLSearchParams(location.search)) {
  if (name in DEFAULT_SETTINGS) sessionStorage.setItem(`preview.${name}`, value);
}

export function getPreviewSetting(name: keyof typeof DEFAULT_SETTINGS): string {
  return sessionStorage.getItem(`preview.${name}`) ?? DEFAULT_SETTINGS[name];
}
