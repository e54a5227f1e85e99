import { useTranslation } from "react-i18next";

import type { PickedPhoto } from "@/gateways/types";
import { showToast } from "@/lib/toast";
import { useGateways } from "@/providers/gateways";

/** Returns a function that opens the photo library and calls onPick unless the user cancels. */
export function usePhotoPicker() {
  const { t } = useTranslation();
  const { photoPicker } = useGateways();

  return (onPick: (photo: PickedPhoto) => void) =>
    photoPicker.pickPhoto().then(
      (photo) => photo && onPick(photo),
      () => showToast({ kind: "error", title: t("common.cannotOpen") }),
    );
}
