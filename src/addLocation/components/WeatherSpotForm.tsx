import type { Place } from "@fairlead/core/api/places";
import { positionText } from "@fairlead/core/coordinates/format";
import { useState, type ReactNode } from "react";
import { useSaveLocation } from "@/addLocation/useSaveLocation";
import { weatherLocation } from "@/locations/savedLocations";
import { useSettings } from "@/storage/settings";
import { ActionButton } from "@/ui/buttons";
import { Field } from "@/ui/Field";
import { Footnotes, GroupTitle } from "@/ui/sections";

export function WeatherSpotForm({ spot }: { spot: Place }): ReactNode {
  const save = useSaveLocation("weather");
  const position = positionText(spot, useSettings().coordFormat);
  // A name that the boater typed outlasts moving the spot.
  const [typedName, setTypedName] = useState<string | null>(null);
  const name = typedName ?? spot.name;

  return (
    <>
      <GroupTitle>Name</GroupTitle>
      <Field
        label="Name"
        placeholder="Optional"
        autoCapitalize="words"
        maxLength={60}
        value={name}
        onChangeText={setTypedName}
      />
      <Footnotes lines={[spot.region, position]} />
      <ActionButton
        label="Save location"
        onPress={() => save(weatherLocation({ ...spot, name: name.trim() || position }))}
      />
    </>
  );
}
