import type { UnitOfHeight, UnitOfSpeed, UnitOfTemp } from "@fairlead/core/units";

export const UNIT_NAMES: Record<UnitOfSpeed | UnitOfHeight | UnitOfTemp, string> = {
  kn: "Knots",
  mph: "mph",
  "km/h": "km/h",
  ft: "Feet",
  m: "Meters",
  "°F": "°F",
  "°C": "°C",
};
