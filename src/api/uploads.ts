import type { PickedPhoto } from "@/gateways/types";

// On Android the timeout covers sending the whole body.
const UPLOAD_TIMEOUT_MS = 120_000;

/** Returns the request options that send photo as the "file" part of a multipart body. */
export function buildUploadOptions({ formPart }: PickedPhoto, headers?: Record<string, string>) {
  const formData = new FormData();
  formData.append("file", formPart);
  return {
    body: { file: formPart },
    // The generated serializer would turn React Native's file object into a JSON string.
    bodySerializer: () => formData,
    // Without this header, axios labels the body as URL-encoded, which Android refuses to send.
    headers: { ...headers, "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}
