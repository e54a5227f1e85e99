import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { AnimatedValue } from "@/components/ui/animated-value";
import { Illustration } from "@/components/ui/illustration";
import { Touchable } from "@/components/ui/touchable";
import { formatNumber } from "@/lib/numbers";

export function PointsChip({ balance }: { balance: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balanceText = t("points.amount", { points: formatNumber(balance) });

  return (
    <Touchable
      aria-label={`${t("points.title")}: ${balanceText}`}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3.5"
      onPress={() => navigation.navigate("Points")}
    >
      <Illustration name="coin" size={20} />
      <AnimatedValue variant="label" weight="bold" value={balanceText} />
    </Touchable>
  );
}
