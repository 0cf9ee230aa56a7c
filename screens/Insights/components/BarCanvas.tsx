import { memo } from "react";
import { Bar, CartesianChart, HorizontalBar } from "victory-native";

export type BarsProps = {
  direction: "horizontal" | "vertical";
  values: number[];
  max: number;
  thickness: number;
  color: string;
};

const NO_AXIS = { lineWidth: 0, tickCount: 0 };

/** Bars alone. Their labels are ordinary text beside the canvas, so they scale and can be read out. */
const BarCanvas = ({ direction, values, max, thickness, color }: BarsProps) => {
  const radius = Math.min(6, thickness / 2);
  const places: [number, number] = [-0.5, values.length - 0.5];
  const chart = {
    data: values.map((value, place) => ({ place, value })),
    xKey: "place" as const,
    yKeys: ["value" as const],
    xAxis: NO_AXIS,
    yAxis: [NO_AXIS],
    frame: { lineWidth: 0 },
  };
  const bar = {
    color,
    barWidth: thickness,
    roundedCorners: { topLeft: radius, topRight: radius, bottomLeft: radius, bottomRight: radius },
  };
  return direction === "vertical" ? (
    <CartesianChart {...chart} domain={{ x: places, y: [0, max] }}>
      {({ points, chartBounds }) => (
        <Bar points={points.value} chartBounds={chartBounds} {...bar} />
      )}
    </CartesianChart>
  ) : (
    <CartesianChart {...chart} orientation="horizontal" domain={{ x: [0, max], y: places }}>
      {({ points, chartBounds }) => (
        <HorizontalBar points={points.value} chartBounds={chartBounds} {...bar} />
      )}
    </CartesianChart>
  );
};

export default memo(BarCanvas, (last, next) => JSON.stringify(last) === JSON.stringify(next));
