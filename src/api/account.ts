import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import {
  getProfile,
  type ProfileUpdate,
  refreshSession,
  type SessionRead,
  signIn,
  type SignInRequest,
  signUp,
  type SignUpRequest,
  updateProfile,
} from "@/api/generated";
import { getAccessToken, startSession, useIsSignedIn } from "@/stores/session";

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

function useSessionStarter() {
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
