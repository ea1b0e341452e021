import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Directions, Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS } from "@/theme/metrics";
import { usePalette } from "@/theme/PaletteProvider";
import { IconButton } from "@/ui/buttons";
import { goBack, Header } from "@/ui/Header";
import { Fill } from "@/ui/layout";
import { LightStatusBar } from "@/ui/SystemBars";

interface Props {
  title: string;
  /** A sheet of cards takes the screen's ground; one of bare text takes the cards'. */
  ground?: "surface" | "bg";
  hasBack?: boolean;
  onClose?: () => void;
  children: ReactNode;
}

/** A pushed screen drawn as a sheet. A native modal would cover the Help pill and the swipe. */
export function Sheet(props: Props): ReactNode {
  const { title, ground = "surface", hasBack, onClose = goBack, children } = props;
  const { colors, grounds } = usePalette();
  const insets = useSafeAreaInsets();
  const flingDown = useMemo(
    () => Gesture.Fling().direction(Directions.DOWN).runOnJS(true).onStart(onClose),
    [onClose],
  );

  return (
    <Fill style={{ backgroundColor: colors.scrim, paddingTop: insets.top + 4 }}>
      <LightStatusBar />
      <Fill style={[grounds.surface, styles.sheet, { backgroundColor: colors[ground] }]}>
        <GestureDetector gesture={flingDown}>
          <View collapsable={false}>
            <View style={[styles.grabber, { backgroundColor: colors.rule }]} />
            <Header
              title={title}
              hasBack={hasBack}
              action={<IconButton icon="close" label="Close" onPress={onClose} />}
            />
          </View>
        </GestureDetector>
        {children}
      </Fill>
    </Fill>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomWidth: 0,
  },
  grabber: {
    alignSelf: "center",
    width: 36,
    height: 5,
    marginTop: 6,
    marginBottom: -4,
    borderRadius: 3,
  },
});
