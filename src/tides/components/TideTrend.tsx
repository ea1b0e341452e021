import type { ReactNode } from "react";
import type { ColorName } from "@/theme/palettes";
import type { Variant } from "@/theme/type";
import { Icon } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";

interface Props {
  isRising: boolean;
  variant: Variant;
  color: ColorName;
}

export function TideTrend({ isRising, variant, color }: Props): ReactNode {
  return (
    <Inline gap={2}>
      <Icon name={isRising ? "up" : "down"} size={18} color={color} />
      <Text variant={variant} weight={700} color={color}>
        {isRising ? "Rising" : "Falling"}
      </Text>
    </Inline>
  );
}
