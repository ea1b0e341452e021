import type { Place } from "@fairlead/core/api/places";
import type { Station } from "@fairlead/core/api/tides";
import type { ReactNode } from "react";
import { SpotMap, type SpotMapProps } from "@/addLocation/components/SpotMap";
import { StationRow } from "@/addLocation/components/StationRow";
import { useSaveLocation } from "@/addLocation/useSaveLocation";
import { positionQuery, stationsRequest, stationTidesRequest } from "@/api/requests";
import { keepAnswer, useAnswer } from "@/api/useAnswer";
import { tideLocation, useSavedLocations } from "@/locations/savedLocations";
import type { MapMarker } from "@/services";
import { useStoredStations } from "@/tides/hooks/useNearbyStations";
import { stationsInReach } from "@/tides/nearbyStations";
import { useMinute } from "@/time/clock";
import { RowsCard } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { OfflineNotice } from "@/ui/OfflineNotice";
import { RequestFailed } from "@/ui/RequestFailed";
import { Row } from "@/ui/Row";
import { SectionTitle } from "@/ui/sections";

const MOST_LISTED = 25;

/** The stations around a spot, on the map and as a list to add from. */
export function StationChoice({ spot, map }: { spot: Place; map: SpotMapProps }): ReactNode {
  const nowMs = useMinute();
  const save = useSaveLocation("tide");
  const saved = useSavedLocations("tide");
  const state = useAnswer(stationsRequest({ id: positionQuery(spot), position: spot }));
  const stored = useStoredStations();
  const answer = state.answer ?? (state.failure ? stored : null);
  const stations = answer ? stationsInReach(answer, spot).slice(0, MOST_LISTED) : [];

  /** The harmonics are saved with it, so that it has tides even if the signal is already gone. */
  function add(station: Station): void {
    const location = tideLocation(station);
    const tides = { station, distanceKm: null, days: [] };
    keepAnswer(stationTidesRequest(location.id, station.id), tides, answer?.fetchedAtMs);
    save(location);
  }

  const markers = stations.map(({ id, name, lat, lon }, index): MapMarker => ({
    id,
    kind: "station",
    name,
    number: index + 1,
    lat,
    lon,
  }));
  return (
    <>
      <SpotMap {...map} markers={markers} />
      <SectionTitle>{spot.name ? `Stations near ${spot.name}` : "Nearby stations"}</SectionTitle>
      {stations.length > 0 && (
        <>
          <OfflineNotice state={{ ...state, answer }} />
          <RowsCard>
            {stations.map((station, index) => (
              <StationRow
                key={station.id}
                station={station}
                number={index + 1}
                from={spot}
                isSaved={saved.some(({ stationId }) => stationId === station.id)}
                nowMs={nowMs}
                onAdd={() => add(station)}
              />
            ))}
          </RowsCard>
        </>
      )}
      {stations.length === 0 && state.failure && <RequestFailed subject="stations" state={state} />}
      {!answer && !state.failure && <Loading label="Finding stations" />}
      {stations.length === 0 && answer && !state.failure && (
        <Row
          tone="fill"
          icon="waves"
          title="No tides here"
          detail="There is no tide station near this spot."
        />
      )}
    </>
  );
}
