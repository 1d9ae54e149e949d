import { useState, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polyline, Rect, Text } from "react-native-svg";

import type { Colors } from "../theme/colors";
import { useInks } from "../theme/look";
import { size, space, stroke } from "../theme/metrics";
import { lettering } from "../theme/type";

interface Plotted {
  x: number;
  y: number;
}

interface Axis {
  from: number;
  to: number;
  ticks: number[];
  name: (tick: number) => string;
}

interface Props {
  label: string;
  x: Axis;
  y: Axis;
  lines: { points: Plotted[]; ink: keyof Colors; dashed?: boolean }[];
  dots?: (Plotted & { ink: keyof Colors })[];
  band?: { from: number; to: number; ink: keyof Colors };
}

export function Chart({ label, x, y, lines, dots = [], band }: Props): ReactNode {
  const colors = useInks();
  const [width, setWidth] = useState(0);
  const plot = {
    left: size.plate + space.xs,
    right: width - space.sm,
    top: space.sm,
    bottom: size.chart - space.xl,
  };
  const across = (value: number): number =>
    plot.left + ((value - x.from) / (x.to - x.from)) * (plot.right - plot.left);
  const down = (value: number): number =>
    plot.bottom - ((value - y.from) / (y.to - y.from)) * (plot.bottom - plot.top);
  const tickStyle = {
    fontFamily: lettering.small.fontFamily,
    fontSize: lettering.small.fontSize,
    fill: colors.muted,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: size.chart }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={size.chart}>
          {band && (
            <Rect
              x={across(band.from)}
              y={plot.top}
              width={across(band.to) - across(band.from)}
              height={plot.bottom - plot.top}
              fill={colors[band.ink]}
            />
          )}
          {y.ticks.map((tick) => (
            <G key={tick}>
              <Line
                x1={plot.left}
                x2={plot.right}
                y1={down(tick)}
                y2={down(tick)}
                stroke={colors.line}
              />
              <Text
                {...tickStyle}
                x={plot.left - space.sm}
                y={down(tick) + space.xs}
                textAnchor="end"
              >
                {y.name(tick)}
              </Text>
            </G>
          ))}
          {x.ticks.map((tick) => (
            <Text
              key={tick}
              {...tickStyle}
              x={across(tick)}
              y={size.chart - space.xs}
              textAnchor={tick === x.ticks.at(-1) ? "end" : "middle"}
            >
              {x.name(tick)}
            </Text>
          ))}
          {lines.map(({ points, ink, dashed }) => (
            <Polyline
              key={ink}
              points={points.map((point) => `${across(point.x)},${down(point.y)}`).join(" ")}
              fill="none"
              stroke={colors[ink]}
              strokeWidth={stroke.line}
              strokeLinejoin="round"
              strokeDasharray={dashed ? [space.xs, space.xs] : undefined}
            />
          ))}
          {dots.map((dot, index) => (
            <Circle
              key={index}
              cx={across(dot.x)}
              cy={down(dot.y)}
              r={space.xs}
              fill={colors[dot.ink]}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
