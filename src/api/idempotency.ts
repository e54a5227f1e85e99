import { randomUUID } from "expo-crypto";
import { useRef } from "react";

type SendRequest<Body, Result> = (options: {
  body: Body;
  headers: { "Idempotency-Key": string };
}) => Promise<{ data: Result }>;

/** Adds an Idempotency-Key that stays the same until the request succeeds or its body changes. */
export function useIdempotentRequest<Body, Result>(sendRequest: SendRequest<Body, Result>) {
  const attemptRef = useRef<{ serializedBody: string; key: string }>(null);

  return async (body: Body): Promise<Result> => {
    const serializedBody = JSON.stringify(body);
    if (attemptRef.current?.serializedBody !== serializedBody) {
      attemptRef.current = { serializedBody, key: randomUUID() };
    }
    const response = await sendRequest({ body, headers: { "Idempotency-Key": attemptRef.current.key } });
    attemptRef.current = null;
    return response.data;
  };
}
