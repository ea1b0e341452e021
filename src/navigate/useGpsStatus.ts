import type { ComponentProps } from "react";
import { isBlocked, useAccess, useFix } from "@/position/boat";
import { isWeak } from "@/position/fix";
import { APPROXIMATE, useLastFixText } from "@/position/fixWords";
import type { Chip } from "@/ui/Chip";

export function useGpsStatus(): ComponentProps<typeof Chip> {
  const access = useAccess();
  const fix = useFix();
  const lastFix = useLastFixText(fix);

  if (lastFix) return { tone: "warn", icon: "clock", label: lastFix };
  if (isBlocked(access)) return { tone: "warn", icon: "locateOff", label: "GPS off" };
  if (!fix) return { tone: "fill", icon: "satellite", label: "Searching" };
  if (fix.isApproximate) return { tone: "warn", icon: "alert", label: APPROXIMATE };
  if (isWeak(fix)) return { tone: "warn", icon: "alert", label: "GPS weak" };
  return { tone: "ok", icon: "good", label: "GPS good" };
}
