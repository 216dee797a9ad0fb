import BanIcon from 'lucide-react-native/icons/ban';
import ChartAreaIcon from 'lucide-react-native/icons/chart-area';
import ChartCandlestickIcon from 'lucide-react-native/icons/chart-candlestick';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import ChartColumnStackedIcon from 'lucide-react-native/icons/chart-column-stacked';
import ChartLineIcon from 'lucide-react-native/icons/chart-line';
import ChartNoAxesColumnIcon from 'lucide-react-native/icons/chart-no-axes-column';
import ChartPieIcon from 'lucide-react-native/icons/chart-pie';
import ChartScatterIcon from 'lucide-react-native/icons/chart-scatter';
import ColumnsIcon from 'lucide-react-native/icons/columns-3';
import type { ReactElement } from 'react';

import { CHART_TYPE_LABELS, CHART_TYPES, type ChartType } from '@/domain/chart/chartType';
import type { IconComponent } from '@/ui/Icon';

import { type Tile, TileGrid } from './TileGrid';
import { usePane, usePaneState } from '../../hooks/PaneContext';

const CHART_ICONS: Record<ChartType, IconComponent> = {
  bar: ChartColumnIcon,
  line: ChartLineIcon,
  area: ChartAreaIcon,
  stackedBar: ChartColumnStackedIcon,
  scatter: ChartScatterIcon,
  pie: ChartPieIcon,
  histogram: ChartNoAxesColumnIcon,
  boxPlot: ChartCandlestickIcon,
};

export function ChartPanel(): ReactElement {
  const { store, sendCommand, closePanel, hideKeyboard } = usePane();
  const selectedType = usePaneState(({ selection }) => selection.table?.chartType ?? null);

  const tiles = [...CHART_TYPES, null].map((chartType): Tile => ({
    label: chartType ? CHART_TYPE_LABELS[chartType] : 'No chart',
    icon: chartType ? CHART_ICONS[chartType] : BanIcon,
    isChecked: chartType === selectedType,
    onPress: () => sendCommand({ type: 'setChartType', chartType }),
  }));

  const columnsTile: Tile = {
    label: 'Columns',
    icon: ColumnsIcon,
    onPress: () => {
      hideKeyboard();
      store.setState({ mode: 'chartColumns' });
    },
  };

  return (
    <TileGrid tiles={selectedType ? [...tiles, columnsTile] : tiles} onTilePress={closePanel} />
  );
}
