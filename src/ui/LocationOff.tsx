import type { ReactNode } from "react";
import { useAccess } from "@/position/boat";
import { useLocationRemedy } from "@/position/useLocationRemedy";
import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { Fill, Inline } from "@/ui/layout";
import { Caption } from "@/ui/Text";

/** For a screen that is of no use without a position. `need` ends "needs your location to…". */
export function LocationOff({ need }: { need: string }): ReactNode {
  const access = useAccess();
  const remedy = useLocationRemedy();
  const advice = {
    off: " Turn on location in your phone's settings.",
    denied: " Allow it in your phone's settings.",
  };
  const how = access === "off" || access === "denied" ? advice[access] : "";
  return (
    <>
      <EmptyState
        icon="locateOff"
        title="Location is off"
        message={`Fairlead needs your location to ${need}.${how}`}
        action={remedy}
      />
      <Inline gap={10} style={{ alignItems: "flex-start", paddingHorizontal: 4 }}>
        <Icon name="info" size={20} />
        <Fill>
          <Caption>
            You can still call for help, and see tides and weather for your saved locations.
          </Caption>
        </Fill>
      </Inline>
    </>
  );
}
