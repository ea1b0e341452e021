import type { ReactNode } from "react";
import { SmallCard } from "@/home/components/SmallCard";
import { courseMeasure } from "@/navigate/courseMeasure";
import { useGpsStatus } from "@/navigate/useGpsStatus";
import { useFix, useIsStale } from "@/position/boat";
import { useUnits } from "@/ui/useUnits";

export function SpeedCard(): ReactNode {
  const fix = useFix();
  const isStale = useIsStale(fix);
  const status = useGpsStatus();
  const units = useUnits();
  return (
    <SmallCard
      title="SOG"
      opens="/navigate"
      main={units.speed(fix?.speedMps ?? null)}
      second={{ label: "COG", measure: courseMeasure(fix) }}
      caveat={status.tone === "ok" ? null : status.label}
      isStale={isStale}
    />
  );
}
