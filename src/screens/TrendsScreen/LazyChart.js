import { lazy, Suspense } from 'react';

// Required on first use, so that the chart engine is no part of start-up.
const Chart = lazy(async () => require('./TrendChart'));

export function LazyChart(props) {
  return (
    <Suspense>
      <Chart {...props} />
    </Suspense>
  );
}
