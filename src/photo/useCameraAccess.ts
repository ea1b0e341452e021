import { useEffect, useState } from "react";
import { logFailure } from "@/log";
import { useServices } from "@/services";
import { onForeground } from "@/time/clock";

/** Asks once on opening, and reads the answer again on each return from the phone's settings. */
export function useCameraAccess(): "asking" | "granted" | "denied" {
  const { camera } = useServices();
  const [isGranted, setIsGranted] = useState<boolean | null>(null);

  useEffect(() => {
    const take = (answer: Promise<{ granted: boolean }>): void =>
      void answer
        .catch(logFailure("The camera permission"))
        .then((permission) => setIsGranted(permission?.granted ?? false));
    take(camera.requestPermission());
    return onForeground(() => take(camera.readPermission()));
  }, [camera]);

  if (isGranted === null) return "asking";
  return isGranted ? "granted" : "denied";
}
