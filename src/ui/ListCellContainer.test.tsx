import { render, screen } from '@testing-library/react-native';

import { ListCellContainer } from './ListCellContainer';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 320, height: 44 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCellContainer testID="cell" onLayout={onLayout} />);
  return { onLayout, emitLayout: screen.getByTestId('cell').props.onLayout };
}

it('forwards the layout event of a mounted row', () => {
  const { onLayout, emitLayout } = renderCell();

  emitLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it('drops the layout event of an unmounted row', () => {
  const { onLayout, emitLayout } = renderCell();
  screen.unmount();

  emitLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
