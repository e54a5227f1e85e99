import { openBrowserAsync } from "expo-web-browser";
import { Linking } from "react-native";

import { launcherGateway } from "@/gateways/launcher";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));

it("dials a number without its punctuation", async () => {
  await launcherGateway.dialPhoneNumber("+81 (3) 0000-0100");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+81300000100");
});

it("opens a web page in the in-app browser", async () => {
  await launcherGateway.openWebPage("https://example.com");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com");
});
