import { heightIn } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { useSettings } from "@/storage/settings";
import { CursorMark } from "@/ui/chart/CursorMark";
import { gridValues, linearScale, type Scale } from "@/ui/chart/geometry";
import { Reading } from "@/ui/Reading";
import { Text } from "@/ui/Text";
import { useUnits } from "@/ui/useUnits";
import { Panel } from "@/weather/components/dayChart/Panel";
import { hourlyPieces, useCursorHour, type Timeline } from "@/weather/components/dayChart/timeline";

const HEIGHT = 64;

/** The scale reaches at least this high, so that ripples do not look like a sea. */
const LEAST_SCALE_M = 1.5;

/** `highestM` is the week's, so that every day has the same scale. */
export function WavePanel({
  timeline,
  highestM,
}: {
  timeline: Timeline;
  highestM: number;
}): ReactNode {
  const { heightUnit } = useSettings();
  const scaleTop = Math.ceil(heightIn(heightUnit, Math.max(highestM, LEAST_SCALE_M)));
  const yOf = linearScale([0, scaleTop], [HEIGHT, 8]);
  const yOfM: Scale = (heightM) => yOf(heightIn(heightUnit, heightM));
  return (
    <Panel
      timeline={timeline}
      height={HEIGHT}
      heading={<WaveReadout timeline={timeline} />}
      grid={gridValues(0, scaleTop, 3)}
      yOf={yOf}
      pieces={hourlyPieces(timeline, ({ waveHeightM }) =>
        waveHeightM === null ? null : yOfM(waveHeightM),
      )}
      overlay={<WaveCursor timeline={timeline} yOfM={yOfM} />}
    />
  );
}

function WaveReadout({ timeline }: { timeline: Timeline }): ReactNode {
  const hour = useCursorHour(timeline);
  const { value, unit } = useUnits().waves(hour?.waveHeightM ?? null);
  const period = hour?.wavePeriodS ? `, every ${Math.round(hour.wavePeriodS)} s` : "";
  return (
    <>
      <Text weight={700}>Waves</Text>
      <Reading variant="heading" measure={{ value, unit: unit && unit + period }} />
    </>
  );
}

function WaveCursor({ timeline, yOfM }: { timeline: Timeline; yOfM: Scale }): ReactNode {
  const hour = useCursorHour(timeline);
  if (!hour) return null;
  return (
    <CursorMark
      x={timeline.xOf(Date.parse(hour.time))}
      height={HEIGHT}
      dots={hour.waveHeightM === null ? [] : [{ y: yOfM(hour.waveHeightM), color: "ink" }]}
    />
  );
}
