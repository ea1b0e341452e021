import type { Station } from "@fairlead/core/api/tides";
import { moonOn, nextNewOrFullMoon, sunTimes } from "@fairlead/core/sky";
import type { Span } from "@fairlead/core/time/durations";
import { localDate } from "@fairlead/core/time/zone";
import { UNKNOWN } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { GAP, MARGIN } from "@/theme/metrics";
import { MoonDisc } from "@/tides/components/MoonDisc";
import { dateText, useTimeFormat } from "@/time/timeFormat";
import { Card } from "@/ui/Card";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill, Inline, Rule } from "@/ui/layout";
import { Caption, Text } from "@/ui/Text";

export function MoonAndSun({ station, day }: { station: Station; day: Span }): ReactNode {
  const format = useTimeFormat(station.timeZone);
  const moon = moonOn(day);
  const coming = nextNewOrFullMoon(day.endMs);
  const comingDate = dateText(localDate(station.timeZone, coming.timeMs), "EEE, MMM d");
  const { sunriseMs, sunsetMs } = sunTimes(station, day);
  const timeText = (timeMs: number | null): string =>
    timeMs === null ? UNKNOWN : format.time(timeMs);

  return (
    <Card style={{ gap: GAP }}>
      <Inline accessible gap={MARGIN}>
        <MoonDisc moon={moon} lat={station.lat} />
        <Fill>
          <Text variant="heading">{moon.phase}</Text>
          <Caption>{`${Math.round(moon.illumination)}% lit · ${coming.type} on ${comingDate}`}</Caption>
        </Fill>
      </Inline>
      <Rule />
      <Inline>
        <SunTime icon="sunrise" label="Sunrise" time={timeText(sunriseMs)} />
        <SunTime icon="sunset" label="Sunset" time={timeText(sunsetMs)} />
      </Inline>
    </Card>
  );
}

function SunTime({
  icon,
  label,
  time,
}: {
  icon: IconName;
  label: string;
  time: string;
}): ReactNode {
  return (
    <Inline accessible aria-label={`${label} ${time}`} gap={10} style={{ flex: 1 }}>
      <Icon name={icon} />
      <Fill>
        <Caption>{label}</Caption>
        <Text weight={700}>{time}</Text>
      </Fill>
    </Inline>
  );
}
