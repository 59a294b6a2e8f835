import { Platform } from 'react-native';

export interface ChartPoint {
  /** The point's full name. */
  label: string;
  /** What fits under it on a time axis. */
  tick?: string;
  value: string;
  /** Drawn as a second, grey bar. */
  previous?: string;
  color?: string | undefined;
}

export interface ChartSpec {
  /** A line or columns over time, or a ranking of bars. */
  kind: 'line' | 'columns' | 'ranking';
  points: readonly ChartPoint[];
}

export interface DrawingProps extends ChartSpec {
  width: number;
  height: number;
}

// SVG text inherits no font, so on the web it names the ones that the app's own text uses.
const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  default: 'System',
});
const TIME_CHART_HEIGHT = 200;
const RANK_HEIGHT = 44;
const PAIRED_RANK_HEIGHT = 56;

export function chartHeight({ kind, points }: ChartSpec): number {
  if (kind !== 'ranking') return TIME_CHART_HEIGHT;
  return points.length * (points[0]?.previous ? PAIRED_RANK_HEIGHT : RANK_HEIGHT);
}

export function chartText(
  fill: string,
  fontSize: number,
): { fill: string; fontSize: number; fontFamily: string } {
  return { fill, fontSize, fontFamily: FONT_FAMILY };
}

/** SVG text neither wraps nor clips, so its room is worked out from an ample average letter. */
export function textWidth(letters: number, fontSize: number): number {
  return letters * fontSize * 0.58;
}

export function longest(texts: readonly string[]): number {
  return Math.max(0, ...texts.map(({ length }) => length));
}

/** Amounts become floats only here, as lengths to draw. An empty chart still needs a scale. */
export function tallest(points: readonly ChartPoint[]): number {
  return Math.max(1, ...points.flatMap(({ value, previous = 0 }) => [+value, +previous]));
}
