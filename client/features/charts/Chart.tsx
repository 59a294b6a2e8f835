import { lazy, Suspense, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '@/components/Loaded';
import { useFormat } from '@/components/useFormat';
import { chartHeight, type ChartSpec } from './chartLayout';

const Drawing = lazy(() => import('./Drawing'));

/** Fetches the chart library while a screen's sums are still being made. */
export function usePreloadedCharts(): void {
  useEffect(() => void Promise.allSettled([import('./Drawing')]), []);
}

const MOST_SPOKEN = 31;

/** Fills its parent's width. A screen reader hears the title and then each point's amount. */
export function Chart({ title, ...spec }: ChartSpec & { title: string }): ReactElement {
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const height = chartHeight(spec);
  const spoken = spec.points.length <= MOST_SPOKEN ? spec.points : [];
  const amounts = spoken.map(({ label, value }) => `${label}: ${format.money(value)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...amounts].join('; ')}
      // A hidden tab measures zero, which is no reason to draw it afresh.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={{ height }}
    >
      <View aria-hidden style={styles.drawing}>
        <Suspense fallback={<Loading />}>
          {width > 0 && <Drawing {...spec} width={width} height={height} />}
        </Suspense>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
