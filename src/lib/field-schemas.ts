import * as z from "zod";

import { zCodeRequest, zProfileUpdate, zReservationCreate, zSignUpRequest } from "@/api/generated/zod.gen";

// Limits come from the generated schemas. This module adds what OpenAPI cannot express.

const MAX_PASSWORD_BYTES = 72;
const halfWidthText = z.string().normalize("NFKC").trim();

export function buildTrimmedSchema(fieldSchema: z.ZodString) {
  return z.string().trim().pipe(fieldSchema);
}

export const emailSchema = halfWidthText.min(1).pipe(zSignUpRequest.shape.email);

export const displayNameSchema = buildTrimmedSchema(zSignUpRequest.shape.display_name);

export const noteSchema = zReservationCreate.shape.note.unwrap().unwrap();

export const newPasswordSchema = zSignUpRequest.shape.password.refine(
  (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
  { params: { textKey: "validation.passwordTooLong" } },
);

/** An empty field becomes null. */
export const optionalPhoneSchema = halfWidthText
  .transform((phone) => phone.replace(/[ー‐‑–—―−]/g, "-") || null)
  .refine((phone) => zProfileUpdate.shape.phone.safeParse(phone).success, { params: { textKey: "validation.phone" } });

export const MAX_PARTY_SIZE = Number(zReservationCreate.shape.party_size.maxValue);

export const codeSchema = halfWidthText.refine((code) => zCodeRequest.shape.code.safeParse(code).success, {
  params: { textKey: "validation.code" },
});

/** Accepts full-width digits and thousands separators. */
function parseNumber(text: string): number {
  return Number(text.replace(/,(?=\d{3}(,|$))/g, ""));
}

export const numberTextSchema = halfWidthText.min(1).transform(parseNumber);

/** An empty field becomes null. */
export const optionalNumberTextSchema = halfWidthText.transform((text) => (text === "" ? null : parseNumber(text)));
