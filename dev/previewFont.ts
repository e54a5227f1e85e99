import "./preview.css";

import regularUrl from "@fontsource/roboto/files/roboto-latin-400-normal.woff2";
import mediumUrl from "@fontsource/roboto/files/roboto-latin-500-normal.woff2";
import boldUrl from "@fontsource/roboto/files/roboto-latin-700-normal.woff2";

// Metro does not resolve url() in a stylesheet, so the package's own CSS cannot load these files.
for (const [weight, url] of Object.entries({ 400: regularUrl, 500: mediumUrl, 700: boldUrl })) {
  document.fonts.add(new FontFace("Roboto", `url("${url}")`, { weight }));
}
