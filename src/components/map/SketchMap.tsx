import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Circle, Polygon, Polyline } from "react-native-svg";

import { projectionOf } from "../../domain/course/viewport";
import { shifted } from "../../domain/geometry";
import type { Position } from "../../domain/records/fields";
import { words } from "../../i18n";
import { themed, useInks } from "../../theme/look";
import { corner, size, space, stroke } from "../../theme/metrics";
import { Icon } from "../../ui/Icon";
import { Press } from "../../ui/Press";
import { Txt } from "../../ui/Txt";
import type { CourseMapProps } from "./course-map";

/** The scene on a blank base, for a build that has no Google Maps key. */
export function SketchMap({ scene, viewport, onMove, onSelect }: CourseMapProps): ReactNode {
  const styles = useStyles();
  const colors = useInks();
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const [grabbed, setGrabbed] = useState(viewport);

  const { place: project, path } = projectionOf(viewport, width, height);
  const pinned = (position: Position): { left: number; top: number } | null => {
    const { x, y } = project(position);
    return x > 0 && x < width && y > 0 && y < height
      ? { left: x - size.least / 2, top: y - size.least / 2 }
      : null;
  };

  const grab = (): void => setGrabbed(viewport);
  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onBegin(grab)
      .onUpdate(({ translationX, translationY }) => {
        const metresAPoint = grabbed.widthM / width;
        onMove({
          ...grabbed,
          centre: shifted(
            grabbed.centre,
            -translationX * metresAPoint,
            translationY * metresAPoint,
          ),
        });
      }),
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(grab)
      .onUpdate(({ scale }) => onMove({ ...grabbed, widthM: grabbed.widthM / scale })),
  );

  const line = {
    fill: "none",
    strokeWidth: stroke.route,
    strokeLinejoin: "round",
    strokeLinecap: "round",
  } as const;
  const finish = pinned(scene.finish);
  const car = scene.car && project(scene.car);
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label={words.map.label}
        style={styles.base}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {scene.zone && (
            <Polygon
              testID="zone"
              points={path(scene.zone.polygon)}
              fill={colors.zoneFill}
              stroke={colors.caution}
              strokeWidth={stroke.line}
            />
          )}
          <Polyline testID="route" {...line} points={path(scene.route)} stroke={colors.accent} />
          <Polyline
            testID="driven"
            {...line}
            points={path(scene.driven)}
            stroke={colors.outline}
            strokeWidth={stroke.route + stroke.hair}
          />
        </Svg>
        {finish && (
          <View
            accessible
            role="img"
            aria-label={words.dashboard.finishLine}
            style={[styles.pin, finish]}
          >
            <View style={[styles.badge, styles.finish]}>
              <Icon name="finish" ink="ground" side={size.smallIcon} />
            </View>
          </View>
        )}
        {scene.markers.map(({ checkpoint, status }) => {
          const place = pinned(checkpoint);
          const reached = status === "reached";
          return (
            place && (
              <Press
                key={checkpoint.id}
                aria-label={`${checkpoint.name}, ${words.map.status[status]}`}
                onPress={() => onSelect(checkpoint.id)}
                style={[styles.pin, place]}
              >
                <View style={[styles.badge, reached && styles.reached]}>
                  <Txt
                    kind="label"
                    ink={reached ? "muted" : "onAccentFill"}
                    maxFontSizeMultiplier={1}
                  >
                    {checkpoint.order}
                  </Txt>
                </View>
              </Press>
            )
          );
        })}
        {car && (
          <View
            role="img"
            aria-label={words.map.you}
            style={[
              styles.pin,
              styles.car,
              { left: car.x - size.least / 2, top: car.y - size.least / 2 },
            ]}
          >
            <Svg width={size.least} height={size.least}>
              <Circle cx="50%" cy="50%" r={space.screen} fill={colors.glow} />
              <Circle
                cx="50%"
                cy="50%"
                r={space.sm}
                fill={colors.accent}
                stroke={colors.signFace}
                strokeWidth={space.xs}
              />
            </Svg>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = themed((colors) => ({
  base: { flex: 1, overflow: "hidden", backgroundColor: colors.mapLand },
  pin: {
    position: "absolute",
    width: size.least,
    height: size.least,
    alignItems: "center",
    justifyContent: "center",
  },
  car: { pointerEvents: "none" },
  badge: {
    width: size.largeIcon,
    height: size.largeIcon,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.pill,
    borderWidth: stroke.line,
    borderColor: colors.onAccentFill,
    backgroundColor: colors.accentFill,
  },
  reached: { borderColor: colors.outline, backgroundColor: colors.raised },
  finish: { borderColor: colors.ground, backgroundColor: colors.text },
}));
