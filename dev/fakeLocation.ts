import type { LocationGateway, PermissionState } from "@/gateways/types";
import type { Position } from "@/lib/geo";

type FakeLocationOptions = {
  permission: PermissionState;
  /** null stands for a position that never arrives. */
  position: Position | null;
};

export function createFakeLocation({ permission, position }: FakeLocationOptions): LocationGateway {
  let currentPermission = permission;

  return {
    getPermission: async () => currentPermission,
    async requestPermission() {
      if (currentPermission === "undetermined") currentPermission = "granted";
      return currentPermission;
    },
    getPosition: () => (position ? Promise.resolve(position) : new Promise(() => undefined)),
  };
}
