import { HEIGHT_UNITS, SPEED_UNITS } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { changeSettings, useSettings } from "@/storage/settings";
import { Segmented } from "@/ui/Segmented";
import { UNIT_NAMES } from "@/ui/unitNames";

export function SpeedUnitChoice(): ReactNode {
  return (
    <Segmented
      label="Speed unit"
      options={SPEED_UNITS}
      names={UNIT_NAMES}
      value={useSettings().speedUnit}
      onChange={(speedUnit) => changeSettings({ speedUnit })}
    />
  );
}

export function HeightUnitChoice(): ReactNode {
  return (
    <Segmented
      label="Height unit"
      options={HEIGHT_UNITS}
      names={UNIT_NAMES}
      value={useSettings().heightUnit}
      onChange={(heightUnit) => changeSettings({ heightUnit })}
    />
  );
}
