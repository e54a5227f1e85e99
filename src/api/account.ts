import { type QueryClient, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  type CodeRequest,
  deleteAccount,
  getProfile,
  type Language,
  type ProfileUpdate,
  refreshSession,
  removeDevice,
  requestVerificationCode,
  type SessionRead,
  signIn,
  type SignInRequest,
  signUp,
  type SignUpRequest,
  updateProfile,
  verifyEmail,
} from "@/api/generated";
import { i18n } from "@/i18n";
import { showSuccessToast } from "@/lib/toast";
import { useLiveUpdatesStore } from "@/stores/live-updates";
import { endSession, getAccessToken, startSession, useIsSignedIn } from "@/stores/session";

export function useProfileQuery() {
  return useQuery({
    queryKey: ["profile"],
    queryFn: async () => (await getProfile()).data,
    enabled: useIsSignedIn(),
  });
}

/** Exchanges the stored token for a new one. After a network failure the stored token stays in use. */
export async function renewAccessToken() {
  const accessToken = getAccessToken();
  if (!accessToken) return;
  const response = await refreshSession().catch(() => undefined);
  if (response && getAccessToken() === accessToken) startSession(response.data);
}

export function useSessionStarter() {
  const queryClient = useQueryClient();
  return (session: SessionRead) => {
    queryClient.setQueryData(["profile"], session.profile);
    startSession(session);
  };
}

export function useSignInMutation() {
  return useMutation({
    mutationFn: async (body: SignInRequest) => (await signIn({ body })).data,
    onSuccess: useSessionStarter(),
    meta: { inlineErrorCodes: ["invalid_credentials"] },
  });
}

export function useSignUpMutation() {
  return useMutation({
    mutationFn: async (body: SignUpRequest) => (await signUp({ body })).data,
    onSuccess: useSessionStarter(),
    meta: { inlineErrorCodes: ["duplicate_email"] },
  });
}

export function useUpdateProfileMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body: ProfileUpdate) => (await updateProfile({ body })).data,
    onSuccess: (profile) => queryClient.setQueryData(["profile"], profile),
  });
}

/** Reports no failure: the user did not ask for this write, and the next launch repeats it. */
export async function saveLanguage(queryClient: QueryClient, language: Language) {
  const response = await updateProfile({ body: { language } }).catch(() => undefined);
  if (response) queryClient.setQueryData(["profile"], response.data);
}

export function useVerificationCodeMutation() {
  return useMutation({ mutationFn: async () => (await requestVerificationCode()).data });
}

export function useVerifyEmailMutation() {
  return useMutation({
    mutationFn: async (body: CodeRequest) => (await verifyEmail({ body })).data,
    meta: { invalidates: ["profile"], inlineErrorCodes: ["invalid_code"] },
  });
}

/** Signs out at once. Pushes stop with the socket, so removing the device token may finish later, or fail. */
export function signOut() {
  const channelId = useLiveUpdatesStore.getState().pushChannelId;
  const headers = { Authorization: `Bearer ${getAccessToken()}` };
  endSession();
  if (channelId) removeDevice({ path: { channel_id: channelId }, headers }).catch(() => undefined);
}

export function useDeleteAccountMutation() {
  return useMutation({
    mutationFn: async () => (await deleteAccount()).data,
    onSuccess() {
      endSession();
      showSuccessToast(i18n.t("deletion.done"));
    },
  });
}
