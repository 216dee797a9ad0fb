// The entry point of the chart library, which a page loads only for a note with a chart.
import { BarChart, BoxplotChart, LineChart, PieChart, ScatterChart } from 'echarts/charts';
import { GridSimpleComponent } from 'echarts/components';
import { init as createChartInstance, use as registerModules } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';

import { getChartOption } from './chartOptions';

registerModules([
  BarChart,
  BoxplotChart,
  LineChart,
  PieChart,
  ScatterChart,
  GridSimpleComponent,
  SVGRenderer,
]);

window.renderChartSvg = (chart, layout) => {
  const { width, height } = layout;
  const instance = createChartInstance(null, null, { renderer: 'svg', ssr: true, width, height });
  try {
    instance.setOption(getChartOption(chart, layout));
    return instance.renderToSVGString();
  } finally {
    instance.dispose();
  }
};
