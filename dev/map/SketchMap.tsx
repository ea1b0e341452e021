import type { LatLon } from "@fairlead/core/geo";
import { clamp } from "@fairlead/core/numbers";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { MapFocus, MapViewProps } from "@/services";
import { TOUCH } from "@/theme/metrics";
import type { ScreenPoint } from "@/ui/chart/geometry";
import { Coastline } from "./Coastline";
import { BoatMark, MarkerMark } from "./mapMarks";
import { project, type Size } from "./projection";
import { RadarTiles } from "./RadarTiles";

/** Stands in for Mapbox, which only a phone can draw. */
export function SketchMap({
  focus,
  markers,
  radar,
  onMarkerPress,
  onLongPress,
}: MapViewProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  // Dragging moves the view away from the focus, until the app asks for a new one.
  const [moved, setMoved] = useState({ from: focus, to: focus });
  const view = moved.from === focus ? moved.to : focus;
  const projection = project(view, size);

  function change(next: (view: MapFocus) => MapFocus): void {
    setMoved(({ from, to }) => ({ from: focus, to: next(from === focus ? to : focus) }));
  }

  function drag({ changeX, changeY }: { changeX: number; changeY: number }): void {
    const middle = { x: size.width / 2 - changeX, y: size.height / 2 - changeY };
    change((last) => ({ ...last, center: project(last, size).toPosition(middle) }));
  }

  function tap({ x, y }: ScreenPoint): void {
    const tapped = markers.findLast((marker) => {
      const at = projection.toPoint(marker);
      return Math.hypot(at.x - x, at.y - y) <= TOUCH / 2;
    });
    if (tapped) onMarkerPress?.(tapped.id);
  }

  function isInView(position: LatLon): boolean {
    const { x, y } = projection.toPoint(position);
    return x > -TOUCH && x < size.width + TOUCH && y > -TOUCH && y < size.height + TOUCH;
  }

  const gestures = Gesture.Race(
    Gesture.Pan().runOnJS(true).maxPointers(1).onChange(drag),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) =>
        change((last) => ({ ...last, zoom: clamp(last.zoom + Math.log2(scaleChange), 2, 16) })),
      ),
    Gesture.LongPress()
      .runOnJS(true)
      .onStart((point) => onLongPress?.(projection.toPosition(point))),
    Gesture.Tap().runOnJS(true).onEnd(tap),
  );

  return (
    <GestureDetector gesture={gestures}>
      <View
        testID="map"
        style={{ flex: 1 }}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {size.width > 0 && (
          <View aria-hidden style={{ pointerEvents: "none" }}>
            <Coastline projection={projection}>
              {radar && <RadarTiles radar={radar} projection={projection} />}
            </Coastline>
            {markers
              .filter(isInView)
              .toReversed()
              .map((marker) => (
                <MarkerMark key={marker.id} marker={marker} at={projection.toPoint(marker)} />
              ))}
            <BoatMark projection={projection} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
