import { useTranslation } from "react-i18next";

import { buildMapsUrl, type Position } from "@/lib/geo";
import { showToast } from "@/lib/toast";
import { useGateways } from "@/providers/gateways";

/** Opens other apps, and tells the user when the phone cannot. */
export function useLauncher() {
  const { t } = useTranslation();
  const { launcher } = useGateways();

  function reportFailure() {
    showToast({ kind: "error", title: t("common.cannotOpen") });
  }

  return {
    openSettings: () => launcher.openSettings().catch(reportFailure),
    openWebPage: (url: string) => launcher.openWebPage(url).catch(reportFailure),
    openMapsPage: (position: Position) => launcher.openWebPage(buildMapsUrl(position)).catch(reportFailure),
    dialPhoneNumber: (phone: string) => launcher.dialPhoneNumber(phone).catch(reportFailure),
  };
}
