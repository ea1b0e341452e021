import { clamp } from "@fairlead/core/numbers";
import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { logFailure } from "@/log";
import { startCompassWatch } from "@/navigate/compassWatch";
import { CompassRose } from "@/navigate/components/CompassRose";
import { FixCard } from "@/navigate/components/FixCard";
import { CalibrationWarning, HeadingReadout } from "@/navigate/components/headingReadouts";
import { useGpsStatus } from "@/navigate/useGpsStatus";
import { isBlocked, useAccess } from "@/position/boat";
import { useServices } from "@/services";
import { changeSettings, useSettings } from "@/storage/settings";
import { HELP_PILL, MARGIN, useAppWidth } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import { Inline } from "@/ui/layout";
import { LocationOff } from "@/ui/LocationOff";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";
import { Footnotes } from "@/ui/sections";
import { Segmented } from "@/ui/Segmented";
import { SpeedUnitChoice } from "@/ui/unitChoices";

const ROSE_SIZE = { least: 228, most: 310 };

/** The height of everything else that should show without scrolling. */
const AROUND_ROSE = 500;

export function NavigateScreen(): ReactNode {
  const hasNoLocation = isBlocked(useAccess());
  return (
    <Page title="Navigate">
      <Scroll>
        {hasNoLocation ? (
          <>
            <Inline>
              <GpsChip />
            </Inline>
            <LocationOff need="show position, speed and course" />
          </>
        ) : (
          <Instruments />
        )}
      </Scroll>
    </Page>
  );
}

function Instruments(): ReactNode {
  const { compass, handset } = useServices();
  const { north } = useSettings();
  const widest = Math.min(ROSE_SIZE.most, useAppWidth() - 2 * MARGIN);
  const roseSize = clamp(useWindowDimensions().height - AROUND_ROSE, ROSE_SIZE.least, widest);

  // A visited tab stays mounted, so these follow the focus.
  useFocusEffect(useCallback(() => startCompassWatch(compass), [compass]));
  useFocusEffect(
    useCallback(() => {
      const keepAwake = (isOn: boolean): void =>
        void handset.setKeepAwake(isOn).catch(logFailure("Keep awake"));
      keepAwake(true);
      return () => keepAwake(false);
    }, [handset]),
  );

  return (
    <>
      <Inline spread wrap style={{ rowGap: 8 }}>
        <GpsChip />
        <Segmented
          label="North"
          options={["magnetic", "true"]}
          names={{ magnetic: "Magnetic", true: "True" }}
          value={north}
          onChange={(chosen) => changeSettings({ north: chosen })}
        />
      </Inline>
      <CalibrationWarning />
      <CompassRose size={roseSize}>
        <HeadingReadout scale={roseSize / ROSE_SIZE.most} />
      </CompassRose>
      <FixCard />
      <View style={{ minHeight: HELP_PILL.height, marginRight: HELP_PILL.width }}>
        <Footnotes lines={["Only as accurate as this phone's GPS. Always check a chart."]} />
      </View>
      <SpeedUnitChoice />
      <Footnotes lines={["Hold the phone flat to read the heading."]} />
    </>
  );
}

function GpsChip(): ReactNode {
  return <Chip {...useGpsStatus()} />;
}
