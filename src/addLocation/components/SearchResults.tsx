import { MAX_SEARCH_LENGTH, type Place } from "@fairlead/core/api/places";
import { positionText } from "@fairlead/core/coordinates/format";
import { parseCoordinates } from "@fairlead/core/coordinates/parse";
import type { ReactNode } from "react";
import { unnamedSpot } from "@/addLocation/spot";
import { usePlaceSearch } from "@/addLocation/usePlaceSearch";
import { useArea } from "@/position/boat";
import { useSettings } from "@/storage/settings";
import { ActionButton } from "@/ui/buttons";
import { RowsCard } from "@/ui/Card";
import { dotted } from "@/ui/phrases";
import { Loading } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { useUnits } from "@/ui/useUnits";

interface Props {
  text: string;
  onChoose: (spot: Place) => void;
}

/** Coordinates are read on the phone. Anything else is a name for the server to look up. */
export function SearchResults({ text, onChoose }: Props): ReactNode {
  const { coordFormat } = useSettings();
  const area = useArea();
  const units = useUnits();
  const parsed = parseCoordinates(text);

  if (parsed.kind === "invalid") {
    return (
      <Row tone="warn" icon="alert" title="Can't read those coordinates" detail={parsed.reason} />
    );
  }
  if (parsed.kind === "position") {
    return (
      <Row
        tone="surface"
        icon="globe"
        title={positionText(parsed.position, coordFormat).replace(", ", "\n")}
        detail={dotted("Use this position", area && units.way(area, parsed.position))}
        onPress={() => onChoose(unnamedSpot(parsed.position))}
      />
    );
  }
  if (text.length > MAX_SEARCH_LENGTH) {
    return (
      <Row
        tone="warn"
        icon="alert"
        title={`A name can be ${MAX_SEARCH_LENGTH} characters at most`}
      />
    );
  }
  return <NamedPlaces text={text} onChoose={onChoose} />;
}

function NamedPlaces({ text, onChoose }: Props): ReactNode {
  const { places, state } = usePlaceSearch(text);
  const area = useArea();
  const units = useUnits();

  if (state.failure) {
    return (
      <Row
        tone="fill"
        icon="offline"
        title="Search needs a connection"
        detail="Coordinates work without one."
        trailing={<ActionButton kind="text" label="Retry" onPress={state.retry} />}
      />
    );
  }
  if (!places) return <Loading label="Searching" />;
  if (places.length === 0) {
    return (
      <Row
        tone="fill"
        icon="search"
        title="No places found"
        detail="Try a nearby town, a ZIP code or coordinates."
      />
    );
  }
  return (
    <RowsCard>
      {places.map((place) => (
        <Row
          key={`${place.name} ${place.lat} ${place.lon}`}
          icon="pin"
          title={place.name}
          detail={dotted(place.region, area && units.way(area, place))}
          onPress={() => onChoose(place)}
        />
      ))}
    </RowsCard>
  );
}
