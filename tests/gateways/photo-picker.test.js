import { launchImageLibraryAsync } from "expo-image-picker";

import { photoPickerGateway } from "@/gateways/photo-picker";

jest.mock("expo-image-picker");

it("returns the file object that React Native's FormData takes", async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: "cache/photo.png", mimeType: "image/png" }],
  });

  const photo = await photoPickerGateway.pickPhoto();

  expect(photo.formPart).toEqual({ uri: "cache/photo.png", name: "photo", type: "image/png" });
});

it("returns null when the user cancels", async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPickerGateway.pickPhoto()).toBeNull();
});
