import type { Place } from "@fairlead/core/api/places";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { SearchResults } from "@/addLocation/components/SearchResults";
import { SlotMeter } from "@/addLocation/components/SlotMeter";
import { SpotMap, type SpotMapProps } from "@/addLocation/components/SpotMap";
import { StationChoice } from "@/addLocation/components/StationChoice";
import { WeatherSpotForm } from "@/addLocation/components/WeatherSpotForm";
import { unnamedSpot } from "@/addLocation/spot";
import { useMapFocus } from "@/map/useMapFocus";
import { showNotice } from "@/notice";
import { boat, isBlocked, useAccess, useArea, useIsLocated } from "@/position/boat";
import { useLocationRemedy } from "@/position/useLocationRemedy";
import { ActionButton, IconButton } from "@/ui/buttons";
import { Field } from "@/ui/Field";
import { Page } from "@/ui/Page";
import { Scroll } from "@/ui/Scroll";

const ZOOM = 9.5;

export function AddLocationScreen(): ReactNode {
  const kind = useLocalSearchParams().kind === "weather" ? "weather" : "tide";
  const area = useArea();
  const { focus, moveTo } = useMapFocus(ZOOM);
  const [typed, setTyped] = useState("");
  const [chosen, setChosen] = useState<Place | null>(null);
  const search = typed.trim();

  function choose(spot: Place): void {
    Keyboard.dismiss();
    setTyped("");
    setChosen(spot);
    moveTo(spot);
  }

  const map: SpotMapProps = {
    focus,
    chosen,
    onLongPress: (position) => setChosen(unnamedSpot(position)),
  };
  // Tides start with the stations around the boat.
  const tideSpot = kind === "tide" ? (chosen ?? (area && unnamedSpot(area))) : null;

  return (
    <Page title={`Add ${kind} location`} hasBack hasSettings={false}>
      <Scroll>
        <SlotMeter kind={kind} />
        <Field
          icon="search"
          label="Place name or coordinates"
          placeholder="Place name or coordinates"
          returnKeyType="search"
          value={typed}
          onChangeText={setTyped}
          trailing={
            typed !== "" && (
              <IconButton
                icon="close"
                color="icon"
                label="Clear search"
                onPress={() => setTyped("")}
              />
            )
          }
        />
        {search ? (
          <SearchResults text={search} onChoose={choose} />
        ) : (
          <>
            <UseCurrentPosition onChoose={choose} />
            {tideSpot ? (
              <StationChoice spot={tideSpot} map={map} />
            ) : (
              <SpotMap {...map} markers={[]} />
            )}
            {kind === "weather" && chosen && <WeatherSpotForm spot={chosen} />}
          </>
        )}
      </Scroll>
    </Page>
  );
}

function UseCurrentPosition({ onChoose }: { onChoose: (spot: Place) => void }): ReactNode {
  const access = useAccess();
  const isLocated = useIsLocated();
  const remedy = useLocationRemedy();

  function choose(): void {
    if (isBlocked(access)) remedy.onPress();
    else if (boat.fix && isLocated) onChoose(unnamedSpot(boat.fix));
    else showNotice("Still looking for GPS");
  }

  const label = isBlocked(access) ? "Allow location to use your position" : "Use current position";
  return (
    <ActionButton kind="text" icon="locate" label={label} onPress={choose} style={styles.current} />
  );
}

const styles = StyleSheet.create({
  current: { alignSelf: "flex-start", marginVertical: -10, paddingHorizontal: 14 },
});
