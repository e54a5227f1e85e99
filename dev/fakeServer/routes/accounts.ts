import type * as Api from "@/api/generated";

import { generateId } from "../builders";
import { defineRoute } from "../route";

export function buildSession(profile: Api.ProfileRead): Api.SessionRead {
  return { access_token: `token-${generateId()}`, profile };
}

export const accountRoutes = [
  defineRoute<Api.DeleteAccountData, void>("DELETE", "/me", () => undefined),
  defineRoute<Api.RequestResetCodeData, void>("POST", "/auth/password-reset/code", () => undefined),
  defineRoute<Api.ResetPasswordData, Api.SessionRead>("POST", "/auth/password-reset", ({ state }) =>
    buildSession(state.profile),
  ),
  defineRoute<Api.ChangePasswordData, Api.SessionRead>("POST", "/me/password", ({ state }) =>
    buildSession(state.profile),
  ),
  defineRoute<Api.RemoveDeviceData, void>("DELETE", "/me/devices/{channel_id}", () => undefined),
  defineRoute<Api.RequestVerificationCodeData, void>("POST", "/me/email/code", () => undefined),
  defineRoute<Api.VerifyEmailData, Api.ProfileRead>("POST", "/me/email/verify", ({ state }) =>
    Object.assign(state.profile, { is_email_verified: true }),
  ),
  defineRoute<Api.SignInData, Api.SessionRead>("POST", "/auth/login", ({ state }) => buildSession(state.profile)),
  defineRoute<Api.SignUpData, Api.SessionRead>("POST", "/auth/signup", ({ state, body: { email, display_name } }) =>
    buildSession(Object.assign(state.profile, { email, display_name })),
  ),
  defineRoute<Api.RefreshSessionData, Api.SessionRead>("POST", "/auth/refresh", ({ state }) =>
    buildSession(state.profile),
  ),
  defineRoute<Api.GetProfileData, Api.ProfileRead>("GET", "/me", ({ state }) => state.profile),
  defineRoute<Api.UpdateProfileData, Api.ProfileRead>("PATCH", "/me", ({ state, body }) =>
    Object.assign(state.profile, body),
  ),
];
