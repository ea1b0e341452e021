import { router, useFocusEffect } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSnapshot } from "valtio";
import { BaseRow } from "@/map/components/BaseRow";
import { MapActions } from "@/map/components/MapActions";
import {
  BottomControls,
  CenterButton,
  FloatingCard,
  TopControls,
} from "@/map/components/mapControls";
import { PositionPill } from "@/map/components/PositionPill";
import { SafeMap } from "@/map/components/SafeMap";
import { useBases } from "@/map/useBases";
import { useMapFocus } from "@/map/useMapFocus";
import { pins } from "@/pins/pins";
import { isBlocked, useAccess } from "@/position/boat";
import type { MapMarker } from "@/services";
import { GAP } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { ActionButton, IconButton } from "@/ui/buttons";
import { Fill } from "@/ui/layout";
import { LocationOff } from "@/ui/LocationOff";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";

/** About twelve miles across on a phone. */
const ZOOM = 10;

function openBases(): void {
  router.navigate("/bases");
}

export function MapScreen(): ReactNode {
  const hasNoLocation = isBlocked(useAccess());
  return (
    <Page title="Map">
      {hasNoLocation ? (
        <Scroll>
          <LocationOff need="show you on the map" />
          <ActionButton kind="text" icon="list" label="List assistance bases" onPress={openBases} />
        </Scroll>
      ) : (
        <BoatMap />
      )}
    </Page>
  );
}

function BoatMap(): ReactNode {
  const { floating } = usePalette();
  const { focus, moveToBoat } = useMapFocus(ZOOM);
  const { bases } = useBases();
  const savedPins = useSnapshot(pins.state).rows;
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [controlsHeight, setControlsHeight] = useState(0);

  // The tab stays mounted, and the boat may have sailed off the map since it was last seen.
  useFocusEffect(moveToBoat);

  const shownBase = bases.find(({ id }) => id === tappedId) ?? bases[0];
  const markers = [
    ...savedPins.map(({ id, note, lat, lon }): MapMarker => ({
      id: `pin-${id}`,
      kind: "pin",
      name: note || "Pin",
      lat,
      lon,
    })),
    ...bases.map(({ id, name, lat, lon }): MapMarker => ({
      id,
      kind: "base",
      name,
      lat,
      lon,
      isSelected: id === shownBase?.id,
    })),
  ];

  function openMarker(id: string): void {
    if (bases.some((base) => base.id === id)) setTappedId(id);
    else router.navigate("/settings/pins");
  }

  return (
    <Fill>
      <SafeMap
        focus={focus}
        markers={markers}
        coveredBottom={controlsHeight + GAP}
        onMarkerPress={openMarker}
      />
      <TopControls>
        <PositionPill />
        <View style={{ gap: 8 }}>
          <CenterButton onPress={moveToBoat} />
          <IconButton
            tone="surface"
            icon="list"
            label="List assistance bases"
            onPress={openBases}
            style={floating}
          />
        </View>
      </TopControls>
      <BottomControls onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}>
        {shownBase && (
          <FloatingCard style={{ paddingVertical: 0, paddingRight: GAP }}>
            <BaseRow key={shownBase.id} base={shownBase} />
          </FloatingCard>
        )}
        <MapActions />
      </BottomControls>
    </Fill>
  );
}
