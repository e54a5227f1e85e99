import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";

import type { PhotoPickerGateway } from "@/gateways/types";

export const photoPickerGateway: PhotoPickerGateway = {
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      quality: 0.6,
      // iOS converts HEIC, which the server does not read, to JPEG.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const asset = assets?.[0];
    if (!asset) return null;
    // React Native's FormData takes this object where a browser's takes a Blob.
    const formPart = { uri: asset.uri, name: "photo", type: asset.mimeType ?? "image/jpeg" };
    return { previewUri: asset.uri, formPart: formPart as unknown as Blob };
  },
};
