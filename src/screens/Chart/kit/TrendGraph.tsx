import { Circle, Line, Polyline, Rect, Svg } from 'react-native-svg';

import { getSessionInterval, type KitTrend, type TimeInterval } from '../../../domain/kits';
import { clampNumber } from '../../../domain/numbers';
import { toMilliseconds } from '../../../domain/time';
import type { Schemas } from '../../../domain/types';
import { colors, tones, vitalColors } from '../../../styles/colors';
import { useChartContext } from '../chartContext';

export const GRAPH_HEIGHT = 112;
const GRAPH_PADDING = 12;
const HANDLE_RADIUS = 7;
export const TREND_KINDS = ['hr', 'spo2'] as const;

interface TrendGraphProps {
  trend: KitTrend;
  range: TimeInterval;
  selection: TimeInterval;
  markerTime: number;
  width: number;
}

export function TrendGraph({ trend, range, selection, markerTime, width }: TrendGraphProps) {
  const { chart } = useChartContext();
  const values = trend.signalIntervals
    .flat()
    .flatMap(point => TREND_KINDS.flatMap(kind => point[kind] ?? []));
  const lowest = Math.min(60, ...values);
  const highest = Math.max(110, ...values);

  const getX = (time: number) =>
    clampNumber((time - range.start) / (range.end - range.start), 0, 1) * width;
  const getY = (value: number) =>
    GRAPH_PADDING + ((highest - value) / (highest - lowest)) * (GRAPH_HEIGHT - 2 * GRAPH_PADDING);
  const getBand = ({ start, end }: TimeInterval) => ({
    x: getX(start),
    width: getX(end) - getX(start),
    height: GRAPH_HEIGHT,
  });

  function formatPoints(points: Schemas['TrendPoint'][], kind: 'hr' | 'spo2'): string {
    return points
      .flatMap(({ measuredAt, [kind]: value }) =>
        value === null ? [] : `${getX(toMilliseconds(measuredAt))},${getY(value)}`,
      )
      .join(' ');
  }

  const markerX = clampNumber(getX(markerTime), 1, width - 1);
  return (
    <Svg width={width} height={GRAPH_HEIGHT}>
      {trend.sessions
        .filter(session => session.chartId !== chart.id)
        .map(session => (
          <Rect
            key={session.id}
            {...getBand(getSessionInterval(session))}
            fill={tones.warning.background}
          />
        ))}
      <Rect {...getBand(selection)} fill={colors.primaryTintStrong} />
      {TREND_KINDS.flatMap(kind =>
        trend.signalIntervals.map((points, index) => (
          <Polyline
            key={`${kind}-${index}`}
            points={formatPoints(points, kind)}
            fill="none"
            stroke={vitalColors[kind].onLight}
            strokeWidth={1.75}
            strokeLinejoin="round"
            strokeDasharray={kind === 'spo2' ? '4 3' : undefined}
          />
        )),
      )}
      <Line
        x1={markerX}
        x2={markerX}
        y1={0}
        y2={GRAPH_HEIGHT}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <Circle
        cx={markerX}
        cy={GRAPH_HEIGHT - GRAPH_PADDING}
        r={HANDLE_RADIUS}
        fill={colors.primary}
      />
    </Svg>
  );
}
