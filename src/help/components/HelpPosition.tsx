import { positionText, spokenPosition } from "@fairlead/core/coordinates/format";
import { SECOND_MS } from "@fairlead/core/time/durations";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { showFailure, showNotice } from "@/notice";
import { isWeak, type NavFix } from "@/position/fix";
import { accuracyText, APPROXIMATE, useFixCaveat, useLastFixText } from "@/position/fixWords";
import { useLocationRemedy } from "@/position/useLocationRemedy";
import { useServices } from "@/services";
import { useClock } from "@/time/clock";
import { Chip } from "@/ui/Chip";
import { Inline } from "@/ui/layout";
import { PositionLines } from "@/ui/PositionLines";
import { Row } from "@/ui/Row";
import { Tap } from "@/ui/Tap";
import { Caption } from "@/ui/Text";

export function HelpPosition({ fix, width }: { fix: NavFix; width: number }): ReactNode {
  const { handset } = useServices();
  const remedy = useLocationRemedy();
  const lastFix = useLastFixText(fix);
  const caveat = useFixCaveat(fix);

  function copy(): void {
    const text = positionText(fix, "ddm") + (caveat && ` (${caveat})`);
    handset
      .copyText(text)
      .then(() => showNotice("Position copied"), showFailure("copy the position"));
  }

  return (
    <View style={styles.position}>
      <Tap
        aria-label={`${spokenPosition(fix)} ${caveat}`.trim()}
        accessibilityHint="Copies the position"
        onPress={copy}
      >
        <Caption weight={600}>{instruction(fix, lastFix !== null)}</Caption>
        <PositionLines
          position={fix}
          format="ddm"
          variant="position"
          width={width}
          isStale={caveat !== ""}
        />
      </Tap>
      <Inline wrap gap={6} style={styles.chips}>
        {lastFix ? <Chip tone="warn" icon="clock" label={lastFix} /> : <FixAge fix={fix} />}
        <Chip
          tone={isWeak(fix) ? "warn" : "fill"}
          icon="accuracy"
          label={`Accuracy ${accuracyText(fix.accuracyM)}`}
        />
      </Inline>
      {fix.isApproximate && (
        <Row
          tone="warn"
          icon="locateOff"
          title={APPROXIMATE}
          detail="Allow precise location in your phone's settings"
          onPress={remedy.onPress}
        />
      )}
    </View>
  );
}

function instruction(fix: NavFix, isStale: boolean): string {
  if (fix.isApproximate) return "Tell dispatch this is only approximate";
  return isStale ? "Tell dispatch this is your last known position" : "Read this to dispatch";
}

function FixAge({ fix }: { fix: NavFix }): ReactNode {
  const ageS = useClock((nowMs) => Math.max(0, Math.floor((nowMs - fix.timeMs) / SECOND_MS)));
  return <Chip tone="ok" icon="good" label={`Fix ${ageS} s ago`} />;
}

const styles = StyleSheet.create({
  position: { gap: 8 },
  chips: { rowGap: 8 },
});
