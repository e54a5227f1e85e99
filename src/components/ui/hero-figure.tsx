import { AnimatedValue } from "@/components/ui/animated-value";
import { Text } from "@/components/ui/text";

/** The large value of a HeroCard, between its label and its caption. */
export function HeroFigure({ label, value, caption }: { label: string; value: string; caption: string }) {
  return (
    <>
      <Text variant="label" weight="bold" color="on-primary">
        {label}
      </Text>
      <AnimatedValue variant="display" color="on-primary" value={value} />
      <Text weight="medium" color="on-primary">
        {caption}
      </Text>
    </>
  );
}
