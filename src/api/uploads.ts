import type { PickedPhoto } from "@/gateways/types";

/** Returns the request options that send photo as the "file" part of a multipart body. */
export function buildUploadOptions({ formPart }: PickedPhoto) {
  const formData = new FormData();
  formData.append("file", formPart);
  return {
    body: { file: formPart },
    // The generated serializer would turn React Native's file object into a JSON string.
    bodySerializer: () => formData,
    // Without this header, axios labels the body as URL-encoded, which Android refuses to send.
    headers: { "Content-Type": "multipart/form-data" },
  };
}
