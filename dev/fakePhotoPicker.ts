import type { PhotoPickerGateway } from "@/gateways/types";

export const fakePhotoPicker: PhotoPickerGateway = {
  pickPhoto: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file", accept: "image/*" });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { previewUri: URL.createObjectURL(file), formPart: file } : null);
      };
      input.click();
    }),
};
