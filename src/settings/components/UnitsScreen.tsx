import { COORDINATE_FORMATS } from "@fairlead/core/coordinates/format";
import { TEMP_UNITS } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { COORDINATE_EXAMPLES } from "@/settings/coordinateExamples";
import { changeSettings, useSettings } from "@/storage/settings";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";
import { Footnotes, GroupTitle } from "@/ui/sections";
import { Segmented } from "@/ui/Segmented";
import { HeightUnitChoice, SpeedUnitChoice } from "@/ui/unitChoices";
import { UNIT_NAMES } from "@/ui/unitNames";

export function UnitsScreen(): ReactNode {
  const settings = useSettings();
  return (
    <Page title="Units" hasBack hasSettings={false}>
      <Scroll>
        <GroupTitle>Speed, wind and distance</GroupTitle>
        <SpeedUnitChoice />
        <GroupTitle>Tide and wave height</GroupTitle>
        <HeightUnitChoice />
        <GroupTitle>Temperature</GroupTitle>
        <Segmented
          label="Temperature unit"
          options={TEMP_UNITS}
          names={UNIT_NAMES}
          value={settings.tempUnit}
          onChange={(tempUnit) => changeSettings({ tempUnit })}
        />
        <GroupTitle>{`Coordinates · ${COORDINATE_EXAMPLES[settings.coordFormat]}`}</GroupTitle>
        <Segmented
          label="Coordinate format"
          options={COORDINATE_FORMATS}
          names={{ ddm: "Minutes", dd: "Decimal", dms: "Seconds" }}
          value={settings.coordFormat}
          onChange={(coordFormat) => changeSettings({ coordFormat })}
        />
        <Footnotes
          lines={["Help always shows degrees and decimal minutes, as dispatch uses them."]}
        />
      </Scroll>
    </Page>
  );
}
