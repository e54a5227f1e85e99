import type { LauncherGateway } from "@/gateways/types";
import { showToast } from "@/lib/toast";

export const fakeLauncher: LauncherGateway = {
  openSettings: async () => showToast({ kind: "success", title: "A phone opens its settings here" }),
  openWebPage: async (url) => void window.open(url, "_blank", "noopener"),
  dialPhoneNumber: async (phone) => showToast({ kind: "success", title: `A phone dials ${phone} here` }),
};
