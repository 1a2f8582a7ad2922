import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { waitUntilIdle } from '@test/support/userActions';

import { VirtualList } from './VirtualList';

function NameList({ names }: { names: string[] }) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(name: string) {
  let element = screen.getByText(name);
  while (element.props.onLayout === undefined) element = element.parent!;
  return element.props.onLayout;
}

test('ignores a late layout event of a removed row', async () => {
  await renderAsync(<NameList names={['first', 'second']} />);
  await waitUntilIdle();
  const handleLayout = getCellLayoutHandler('second');
  await screen.rerenderAsync(<NameList names={['first']} />);
  await waitUntilIdle();

  expect(() => handleLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })).not.toThrow();
});
