import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

interface Props<Value extends string> {
  label: string;
  options: readonly Value[];
  names: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, names, value, onChange } = props;
  const { name: theme, grounds } = usePalette();
  const track = theme === "day" ? grounds.fill : grounds.surface;
  return (
    <View role="radiogroup" aria-label={label} style={[track, styles.track]}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Tap
            key={option}
            role="radio"
            aria-checked={isChosen}
            tone={isChosen ? "selected" : undefined}
            onPress={() => onChange(option)}
            style={[styles.segment, !isChosen && styles.edgeless]}
          >
            <Text
              variant="label"
              weight={isChosen ? 700 : 500}
              color={isChosen ? "heroInk" : "ink2"}
            >
              {names[option]}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADIUS.pill },
  segment: { flexGrow: 1, alignItems: "center", paddingHorizontal: 14, borderRadius: RADIUS.pill },
  edgeless: { paddingHorizontal: 15 },
});
