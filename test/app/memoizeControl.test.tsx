import {expect, jest, test} from '@jest/globals';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {memoizeControl} from '../../src/shared/components';

test('memoizeControl calls the latest handler, and renders only for props that differ by value', async () => {
  const renderControl = jest.fn(({labels, onPress}) => (
    <Text onPress={onPress}>{[...labels].join()}</Text>
  ));
  const Control = memoizeControl(renderControl);
  const [firstHandler, secondHandler] = [jest.fn(), jest.fn()];

  await render(<Control labels={new Set(['a'])} onPress={firstHandler} />);
  await screen.rerender(
    <Control labels={new Set(['a'])} onPress={secondHandler} />,
  );
  await fireEvent.press(screen.getByText('a'));
  expect(renderControl).toHaveBeenCalledTimes(1);
  expect(firstHandler).not.toHaveBeenCalled();
  expect(secondHandler).toHaveBeenCalledTimes(1);

  await screen.rerender(
    <Control labels={new Set(['b'])} onPress={secondHandler} />,
  );
  expect(screen.getByText('b')).toBeTruthy();
});
