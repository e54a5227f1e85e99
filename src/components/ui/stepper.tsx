import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { AnimatedValue } from "@/components/ui/animated-value";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import type { IconName } from "@/constants/icons";
import { playSelectionHaptic } from "@/lib/haptics";
import { joinClasses } from "@/lib/strings";
import { useLayout } from "@/providers/layout";

type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  /** The value can also be typed, for ranges too wide to step through. */
  isTypable?: boolean;
  onChange: (value: number) => void;
};

function StepButton({ label, value, min, max, onChange, step }: StepperProps & { step: 1 | -1 }) {
  const { t } = useTranslation();
  const isIncrement = step > 0;
  const isDisabled = isIncrement ? value >= max : value <= min;

  return (
    <Touchable
      aria-label={t(isIncrement ? "common.increase" : "common.decrease", { label })}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => {
        playSelectionHaptic();
        onChange(value + step);
      }}
      className={joinClasses(
        "h-[38px] w-[38px] items-center justify-center rounded-full",
        isIncrement ? "bg-primary" : "bg-secondary",
        isDisabled && "opacity-40",
      )}
    >
      <Icon name={isIncrement ? "add" : "subtract"} size={18} color={isIncrement ? "on-primary" : "foreground"} />
    </Touchable>
  );
}

/** A typed value can be below min. The form shows the error, so that no other number is saved in its place. */
function TypableValue({ label, value, max, onChange }: StepperProps) {
  // Text that is not a valid value yet, such as an empty field.
  const [draft, setDraft] = useState<{ text: string; value: number }>();

  function changeText(text: string) {
    const typedValue = Number(text.normalize("NFKC").replace(/\D/g, ""));
    setDraft({ text: text && String(typedValue), value: typedValue });
    onChange(typedValue);
  }

  return (
    <TextInput
      aria-label={label}
      inputMode="numeric"
      selectTextOnFocus
      maxLength={String(max).length}
      maxFontSizeMultiplier={1.2}
      value={draft?.value === value ? draft.text : String(value)}
      onChangeText={changeText}
      onBlur={() => setDraft(undefined)}
      className="h-11 w-12 p-0 text-[19px] font-bold text-foreground"
      style={{ textAlign: "center" }}
    />
  );
}

export function Stepper(props: StepperProps) {
  return (
    <View className="flex-row items-center">
      <StepButton {...props} step={-1} />
      {props.isTypable ? (
        <TypableValue {...props} />
      ) : (
        <View accessible aria-label={`${props.label}: ${props.value}`} className="min-w-9 items-center px-1">
          <AnimatedValue variant="section" value={props.value} />
        </View>
      )}
      <StepButton {...props} step={1} />
    </View>
  );
}

export function StepperRow({ icon, ...props }: StepperProps & { icon: IconName }) {
  const { isStacked } = useLayout();
  return (
    <View className="min-h-16 flex-row items-center gap-2.5 py-2">
      {!isStacked && <Icon name={icon} />}
      <Text weight="medium" className="flex-1">
        {props.label}
      </Text>
      <Stepper {...props} />
    </View>
  );
}
