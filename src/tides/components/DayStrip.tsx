import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MARGIN, useIsNarrow } from "@/theme/metrics";
import { dateText } from "@/time/timeFormat";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

interface Props {
  /** Today first. */
  dates: string[];
  chosen: string;
  onChoose: (date: string) => void;
}

export function DayStrip({ dates, chosen, onChoose }: Props): ReactNode {
  // Seven cells need every point of a small phone's width.
  const marginHorizontal = useIsNarrow() ? -MARGIN : 0;
  return (
    <View role="radiogroup" aria-label="Day" style={[styles.strip, { marginHorizontal }]}>
      {dates.map((date, index) => {
        const isChosen = date === chosen;
        const isToday = index === 0;
        return (
          <Tap
            key={date}
            role="radio"
            aria-checked={isChosen}
            aria-label={dateText(date, isToday ? "'Today', MMMM d" : "EEEE, MMMM d")}
            tone={isChosen ? "selected" : undefined}
            onPress={() => onChoose(date)}
            style={styles.day}
          >
            <Text
              variant="label"
              weight={isChosen ? 600 : 500}
              color={isChosen ? "heroInk" : "ink2"}
              allowFontScaling={false}
              style={styles.name}
            >
              {isToday ? "Today" : dateText(date, "EEE")}
            </Text>
            <Text variant="heading" color={isChosen ? "heroInk" : "ink"}>
              {dateText(date, "d")}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", marginVertical: -4 },
  day: { flex: 1, minWidth: 0, minHeight: 56, alignItems: "center" },
  name: { marginHorizontal: -4 },
});
