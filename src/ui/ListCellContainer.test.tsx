import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ListCellContainer } from './ListCellContainer';

function buildList(data) {
  return (
    <FlashList
      CellRendererComponent={ListCellContainer}
      data={data}
      renderItem={({ item }) => <Text>{item}</Text>}
    />
  );
}

it('ignores the layout event of a row that was removed', async () => {
  await render(buildList(['First', 'Second']));
  const { onLayout } = screen.getByText('Second').parent.props;
  await screen.rerender(buildList(['First']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 320, height: 44 } } })).not.toThrow();
});
