import type { HeightUnit, SpeedUnit, TempUnit } from "@fairlead/core/units";

export const UNIT_NAMES: Record<SpeedUnit | HeightUnit | TempUnit, string> = {
  kn: "Knots",
  mph: "mph",
  "km/h": "km/h",
  ft: "Feet",
  m: "Meters",
  "°F": "°F",
  "°C": "°C",
};
