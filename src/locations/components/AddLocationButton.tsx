import { router } from "expo-router";
import type { ReactNode } from "react";
import type { LocationKind } from "@/locations/savedLocations";
import { ActionButton } from "@/ui/buttons";

export function AddLocationButton({ kind }: { kind: LocationKind }): ReactNode {
  return (
    <ActionButton
      icon="add"
      label="Add location"
      onPress={() => router.navigate({ pathname: "/add-location", params: { kind } })}
    />
  );
}
