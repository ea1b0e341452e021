import type { ReactNode } from "react";
import { isBlocked, useAccess } from "@/position/boat";
import { useLocationRemedy } from "@/position/useLocationRemedy";
import { useIsNarrow } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

export function NoPosition(): ReactNode {
  const access = useAccess();
  const remedy = useLocationRemedy();
  const isNarrow = useIsNarrow();
  return (
    <>
      <Card tone="warn" style={{ gap: 8 }}>
        {!isNarrow && <Icon name="locateOff" size={32} color="warnInk" />}
        <Text variant={isNarrow ? "heading" : "title"} color="warnInk">
          Position unavailable – describe your location by landmark
        </Text>
        <Text color="warnInk">
          Name the nearest buoy, light or shore, where you left from and when.
        </Text>
      </Card>
      {isBlocked(access) ? (
        <Row
          icon="locateOff"
          title="Location is off"
          detail={remedy.label}
          onPress={remedy.onPress}
        />
      ) : (
        <Row
          icon="satellite"
          title="Still looking for GPS"
          detail="Hold the phone under open sky"
        />
      )}
    </>
  );
}
