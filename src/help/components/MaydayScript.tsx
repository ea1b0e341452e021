import { spokenCompassPoint } from "@fairlead/core/compass";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useLandmark } from "@/help/hooks/useLandmark";
import { useFix, useIsStale } from "@/position/boat";
import { useFixCaveat } from "@/position/fixWords";
import { useSettings } from "@/storage/settings";
import { TEXT_MARGIN, useAppWidth } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Fill, Rule } from "@/ui/layout";
import { PositionLines } from "@/ui/PositionLines";
import { Caption, Text } from "@/ui/Text";

const NUMBER_WIDTH = 24;

/** The distress call in the order that the Coast Guard expects it. */
export function MaydayScript(): ReactNode {
  const { boatName, boatDescription } = useSettings();
  const name = boatName.trim();
  const description = boatDescription.trim().replace(/\.$/, "");
  const steps = [
    <Line key="call">
      <Bold>Mayday, Mayday, Mayday.</Bold>
    </Line>,
    <Line key="name">
      {"This is "}
      {name ? <Bold>{`${name}, ${name}, ${name}.`}</Bold> : <Blank>boat name, three times</Blank>}
    </Line>,
    <PositionStep key="position" name={name || <Blank>boat name</Blank>} />,
    <Fragment key="trouble">
      <Line>
        We are <Blank>what is wrong</Blank>.
      </Line>
      <Line>
        We need <Blank>what help</Blank>.
      </Line>
    </Fragment>,
    <Line key="people">
      <Blank>Number</Blank> people on board.
    </Line>,
    <Line key="boat">
      {description || <Blank>Describe the boat</Blank>}. <Bold>Over.</Bold>
    </Line>,
  ];

  return (
    <View>
      {steps.map((step, index) => (
        <Fragment key={step.key}>
          {index > 0 && <Rule />}
          <View style={styles.step}>
            <Caption weight={700} style={styles.number}>
              {index + 1}
            </Caption>
            <Fill style={styles.lines}>{step}</Fill>
          </View>
        </Fragment>
      ))}
    </View>
  );
}

function PositionStep({ name }: { name: ReactNode }): ReactNode {
  const fix = useFix();
  const isStale = useIsStale(fix);
  const caveat = useFixCaveat(fix);
  const landmark = useLandmark(fix);
  const width = useAppWidth() - 2 * TEXT_MARGIN - NUMBER_WIDTH;

  if (!fix) {
    return (
      <Line>
        Mayday, {name}. My position is <Blank>nearest landmark, how far and which way</Blank>.
      </Line>
    );
  }
  return (
    <>
      <Line>
        Mayday, {name}. My {isStale && "last known "}position is
      </Line>
      <PositionLines position={fix} format="ddm" variant="title" width={width} spellsHemisphere />
      {landmark && (
        <Line>{`${landmark.miles} miles ${spokenCompassPoint(landmark.bearingDeg)} of ${landmark.name}.`}</Line>
      )}
      {caveat !== "" && <Text variant="heading">{`${caveat}.`}</Text>}
    </>
  );
}

function Line({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="heading" weight={500}>
      {children}
    </Text>
  );
}

function Bold({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" isNested>
      {children}
    </Text>
  );
}

/** Something that only the boater can fill in. */
function Blank({ children }: { children: string }): ReactNode {
  const { backgroundColor } = usePalette().grounds.warn;
  return (
    <Text variant="heading" weight={600} color="warnInk" isNested style={{ backgroundColor }}>
      {`[${children}]`}
    </Text>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", paddingVertical: 10 },
  number: { width: NUMBER_WIDTH, marginTop: 3 },
  lines: { gap: 2 },
});
