import equal from "fast-deep-equal";
import { memo } from "react";
import { Bar, CartesianChart, HorizontalBar } from "victory-native";

export type BarsProps = {
  direction: "horizontal" | "vertical";
  /** In order. Each stands at its `place`, from 0 at the left or top to `span` at the other side. */
  bars: { place: number; value: number; color: string; isFaint: boolean }[];
  span: number;
  max: number;
  thickness: number;
};

const NO_AXIS = { lineWidth: 0, tickCount: 0 };
const FAINT_OPACITY = 0.45;

/** Bars alone. Their labels are ordinary text beside the canvas, so they scale and can be read out. */
const Chart = ({ direction, bars, span, max, thickness }: BarsProps) => {
  const radius = Math.min(6, thickness / 2);
  const isVertical = direction === "vertical";
  const OneBar = isVertical ? Bar : HorizontalBar;
  return (
    <CartesianChart
      orientation={direction}
      domain={isVertical ? { x: [0, span], y: [0, max] } : { x: [0, max] }}
      data={bars.map(({ place, value }) => ({ place, value }))}
      xKey="place"
      yKeys={["value"]}
      xAxis={NO_AXIS}
      yAxis={[NO_AXIS]}
      frame={{ lineWidth: 0 }}
    >
      {({ points, chartBounds }) =>
        bars.map(({ place, color, isFaint }, index) => (
          <OneBar
            key={index}
            // Left to itself, the chart spaces horizontal bars evenly.
            points={points.value
              .slice(index, index + 1)
              .map((point) =>
                isVertical ? point : { ...point, y: (place / span) * chartBounds.bottom },
              )}
            chartBounds={chartBounds}
            color={color}
            opacity={isFaint ? FAINT_OPACITY : 1}
            barWidth={thickness}
            roundedCorners={{
              topLeft: radius,
              topRight: radius,
              bottomLeft: radius,
              bottomRight: radius,
            }}
          />
        ))
      }
    </CartesianChart>
  );
};

export const BarCanvas = memo(Chart, equal);
