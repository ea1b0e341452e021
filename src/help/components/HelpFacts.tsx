import { compassPoint, threeDigitBearing } from "@fairlead/core/compass";
import { measureSpeed, spell } from "@fairlead/core/units";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLandmark } from "@/help/hooks/useLandmark";
import { groupedMemberNumber } from "@/help/memberNumber";
import { useIsStale } from "@/position/boat";
import type { NavFix } from "@/position/fix";
import { useSettings } from "@/storage/settings";
import { GAP, useIsNarrow } from "@/theme/metrics";
import { Icon, type IconName } from "@/ui/Icon";
import { Fill, Inline, Rule } from "@/ui/layout";
import { unbroken } from "@/ui/phrases";
import { Caption, Text } from "@/ui/Text";

/** What dispatch will ask next. It works in knots and nautical miles, whatever the boater chose. */
export function HelpFacts({ fix }: { fix: NavFix | null }): ReactNode {
  const { memberNumber, boatName, boatDescription } = useSettings();
  const landmark = useLandmark(fix);
  const isStale = useIsStale(fix);
  return (
    <View>
      <Fact
        icon="pin"
        label={isStale ? "Landmark at the last fix" : "Landmark"}
        value={
          landmark &&
          `${landmark.miles} nm ${compassPoint(landmark.bearingDeg)} of ${landmark.name}`
        }
      />
      <Fact
        icon="rising"
        label={isStale ? "Drift at the last fix" : "Drift"}
        value={fix && driftText(fix)}
      />
      <Fact icon="member" label="Membership number" value={groupedMemberNumber(memberNumber)} />
      <Fact icon="boat" label="Boat" value={boatName.trim()} more={boatDescription.trim()} />
    </View>
  );
}

/** A slow drift is lost in GPS noise, so a speed of 0 is not proof that the boat is still. */
function driftText({ speedMps, courseDeg }: NavFix): string | null {
  if (speedMps === null) return null;
  if (speedMps === 0) return "Too slow to measure";
  const speed = spell(measureSpeed("kn", speedMps));
  if (courseDeg === null) return speed;
  return `${speed} toward ${compassPoint(courseDeg)} ${unbroken(`(${threeDigitBearing(courseDeg)} T)`)}`;
}

interface FactProps {
  icon: IconName;
  label: string;
  value: string | null;
  more?: string;
}

function Fact({ icon, label, value, more }: FactProps): ReactNode {
  const variant = useIsNarrow() ? "body" : "heading";
  if (!value && !more) return null;
  return (
    <>
      <Rule />
      <Inline accessible gap={GAP} style={{ paddingVertical: 8 }}>
        <Icon name={icon} />
        <Fill>
          <Caption>{label}</Caption>
          {value ? (
            <Text variant={variant} weight={700}>
              {value}
            </Text>
          ) : null}
          {more ? <Text>{more}</Text> : null}
        </Fill>
      </Inline>
    </>
  );
}
