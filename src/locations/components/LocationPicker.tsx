import { router } from "expo-router";
import type { ReactNode } from "react";
import type { LocationKind } from "@/locations/savedLocations";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";

interface Props {
  kind: LocationKind;
  name: string;
  aside?: string | null;
  detail: ReactNode;
  followsBoat: boolean;
}

export function LocationPicker({ kind, name, aside, detail, followsBoat }: Props): ReactNode {
  return (
    <Row
      tone="surface"
      icon={followsBoat ? "locate" : "pin"}
      iconColor="accent"
      title={name}
      aside={aside}
      detail={detail}
      hint={`Opens your ${kind} locations`}
      trailing={<Icon name="choose" size={22} />}
      onPress={() => router.navigate(`/${kind}-locations`)}
    />
  );
}
