import type { ReactNode } from "react";
import { useSettings } from "@/storage/settings";
import { Icon } from "@/ui/Icon";
import { Inline } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { isStrongGust } from "@/weather/windScale";

/** A gust's figure in a list, with a pennant when it is strong. */
export function Gust({ gustKph }: { gustKph: number | null }): ReactNode {
  const isStrong = isStrongGust(gustKph, useSettings().speedUnit);
  const { value } = useUnits().wind(gustKph);
  return (
    <Inline gap={0} style={{ minWidth: 40, justifyContent: "flex-end" }}>
      {isStrong && <Icon name="pennant" size={16} color="gust" />}
      <Text weight={isStrong ? 700 : 500} color={isStrong ? "gust" : "ink2"}>
        {value}
      </Text>
    </Inline>
  );
}
