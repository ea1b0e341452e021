import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GAP, MARGIN, RADIUS, TOUCH } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { INK_ON, type ColorName, type Tone } from "@/theme/palettes";
import { Icon, type IconName } from "@/ui/Icon";
import { Tap } from "@/ui/Tap";
import { Text } from "@/ui/Text";

interface Props {
  title: string;
  /** Follows the title, smaller. */
  aside?: string | null;
  detail?: ReactNode;
  /** Shown at the right, before `trailing`. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** A row that can be tapped ends in a chevron unless this is given. */
  trailing?: ReactNode;
  /** With a tone the row stands alone, as a banner. Without, it belongs in a `RowsCard`. */
  tone?: Tone;
  spokenLabel?: string;
  /** What tapping does, for a screen reader. */
  hint?: string;
  isSelected?: boolean;
  onPress?: () => void;
}

export function Row(props: Props): ReactNode {
  const { title, detail, value, icon, iconColor, leading, trailing, tone, onPress } = props;
  const { grounds } = usePalette();
  const ink = INK_ON[tone ?? "surface"];
  const isColored = tone !== undefined && tone !== "surface";
  const iconInk = isColored ? ink : "icon";
  const chevron = onPress && <Icon name="forward" size={22} color={iconInk} />;

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={iconColor ?? iconInk} />}
      <View style={value === undefined ? styles.wordsAlone : styles.wordsBesideValue}>
        <Text weight={tone ? 700 : 600} color={ink}>
          {title}
          {props.aside ? (
            <Text variant="label" color="ink2" isNested>{`  ${props.aside}`}</Text>
          ) : null}
        </Text>
        {detail ? (
          <Text variant="label" color={isColored ? ink : "ink2"}>
            {detail}
          </Text>
        ) : null}
      </View>
      {value !== undefined && (
        <Text color="ink2" align="right" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? chevron : trailing}
    </>
  );

  const style = [styles.row, tone && [grounds[tone], styles.banner]];
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Tap
      aria-label={props.spokenLabel}
      accessibilityHint={props.hint}
      aria-selected={props.isSelected}
      onPress={onPress}
      style={style}
    >
      {content}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP,
    minHeight: TOUCH,
    paddingVertical: 7,
  },
  banner: { minHeight: 56, paddingHorizontal: MARGIN - 2, borderRadius: RADIUS.control },
  wordsAlone: { flex: 1 },
  wordsBesideValue: { flexShrink: 1 },
  value: { flex: 1, marginRight: -6 },
});
