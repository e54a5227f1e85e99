import { useMutation } from "@tanstack/react-query";

import { useSessionStarter } from "@/api/account";
import {
  changePassword,
  type PasswordChangeRequest,
  type PasswordResetRequest,
  requestResetCode,
  resetPassword,
} from "@/api/generated";

export function useChangePasswordMutation() {
  return useMutation({
    mutationFn: async (body: PasswordChangeRequest) => (await changePassword({ body })).data,
    onSuccess: useSessionStarter(),
    meta: { inlineErrorCodes: ["invalid_credentials"] },
  });
}

export function useResetCodeMutation() {
  return useMutation({ mutationFn: async (email: string) => (await requestResetCode({ body: { email } })).data });
}

export function useResetPasswordMutation() {
  return useMutation({
    mutationFn: async (body: PasswordResetRequest) => (await resetPassword({ body })).data,
    onSuccess: useSessionStarter(),
    meta: { inlineErrorCodes: ["invalid_code"] },
  });
}
