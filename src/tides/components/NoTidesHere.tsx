import type { ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { chooseLocation } from "@/locations/chooseLocation";
import { AddLocationButton } from "@/locations/components/AddLocationButton";
import { useSavedLocations } from "@/locations/savedLocations";
import { useArea } from "@/position/boat";
import { usePalette } from "@/theme/PaletteProvider";
import { RowsCard } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { SectionTitle } from "@/ui/sections";
import { useUnits } from "@/ui/useUnits";

export function NoTidesHere(): ReactNode {
  const saved = useSavedLocations("tide");
  const area = useArea();
  const units = useUnits();
  return (
    <>
      <EmptyState
        icon="waves"
        drawing={<Lake />}
        title="No tides here"
        message="There is no tide station nearby. Weather, Navigate and Help work as usual."
      />
      {saved.length > 0 && (
        <>
          <SectionTitle>Your saved stations</SectionTitle>
          <RowsCard>
            {saved.map((location) => (
              <Row
                key={location.id}
                icon="pin"
                title={location.name}
                detail={area && units.way(area, location)}
                onPress={() => chooseLocation("tide", location.id)}
              />
            ))}
          </RowsCard>
        </>
      )}
      <AddLocationButton kind="tide" />
    </>
  );
}

function Lake(): ReactNode {
  const { colors } = usePalette();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 128 128"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d="M18 76 43 43 60 64 76 48 106 76"
        fill={colors.fill}
        stroke={colors.outline}
        strokeWidth={2}
      />
      <Rect y={76} width={128} height={52} fill={colors.tint} />
      <Path d="M0 76H128M36 92H66M58 106H88" stroke={colors.line} strokeWidth={2.5} />
    </Svg>
  );
}
