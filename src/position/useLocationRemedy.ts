import { useSnapshot } from "valtio";
import { showFailure } from "@/notice";
import { boat } from "@/position/boat";
import { askForLocation } from "@/position/gpsWatch";
import { useServices } from "@/services";

interface Remedy {
  label: string;
  onPress: () => void;
}

/** How the boater can give the app location: the system's prompt, or else the phone's settings. */
export function useLocationRemedy(): Remedy {
  const { gps, links } = useServices();
  const { canAsk } = useSnapshot(boat);
  if (canAsk) {
    return {
      label: "Allow location",
      onPress: () => void askForLocation(gps).catch(showFailure("ask for location")),
    };
  }
  return {
    label: "Open phone settings",
    onPress: () => void links.openSettings().catch(showFailure("open settings")),
  };
}
