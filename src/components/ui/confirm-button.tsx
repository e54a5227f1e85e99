import { type PropsWithChildren, useState } from "react";

import { Button, type ButtonProps } from "@/components/ui/button";
import { ConfirmSheet, type ConfirmSheetProps } from "@/components/ui/confirm-sheet";

type ConfirmButtonProps = PropsWithChildren<
  Omit<ButtonProps, "onPress"> & { sheet: Omit<ConfirmSheetProps, "onClose"> }
>;

/** A button that asks in a sheet before it acts. children appear in the sheet. */
export function ConfirmButton({ sheet, children, ...buttonProps }: ConfirmButtonProps) {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button {...buttonProps} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet {...sheet} onClose={() => setIsConfirming(false)}>
          {children}
        </ConfirmSheet>
      )}
    </>
  );
}
