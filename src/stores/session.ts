import { create } from "zustand";

import type { SessionRead } from "@/api/generated";
import type { TokenStorageGateway } from "@/gateways/types";
import { useSearchStore } from "@/stores/search";

const STORAGE_KEY = "sorosoro.session";

/** facilityId is set for staff and null for members. */
type Session = { accessToken: string; userId: string; facilityId: string | null };

type SessionState = {
  session: Session | null;
  /** Rises when a session ends. Account data lives in a subtree keyed by it, so none outlives its session. */
  generation: number;
  hasExpired: boolean;
};

export const useSessionStore = create<SessionState>(() => ({ session: null, generation: 0, hasExpired: false }));

export function startSession({ access_token, profile }: SessionRead) {
  const session = { accessToken: access_token, userId: profile.id, facilityId: profile.facility_id };
  useSessionStore.setState({ session, hasExpired: false });
}

export function endSession({ hasExpired = false } = {}) {
  useSearchStore.setState(useSearchStore.getInitialState());
  useSessionStore.setState((state) => ({ session: null, generation: state.generation + 1, hasExpired }));
}

export function getAccessToken(): string | undefined {
  return useSessionStore.getState().session?.accessToken;
}

export async function restoreSession(storage: TokenStorageGateway) {
  const storedSession = await storage.getItem(STORAGE_KEY);
  useSessionStore.setState({ session: storedSession ? (JSON.parse(storedSession) as Session) : null });
}

/** Writes each later change of the session to storage. Returns the function that stops it. */
export function persistSessionChanges(storage: TokenStorageGateway) {
  return useSessionStore.subscribe(({ session }) => {
    void (session ? storage.setItem(STORAGE_KEY, JSON.stringify(session)) : storage.removeItem(STORAGE_KEY));
  });
}

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.session !== null);
}

export function useIsStaff(): boolean {
  return useSessionStore((state) => Boolean(state.session?.facilityId));
}

export function useIsMember(): boolean {
  return useSessionStore((state) => state.session?.facilityId === null);
}
