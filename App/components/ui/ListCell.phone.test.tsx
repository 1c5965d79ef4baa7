import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

test('a size that arrives after its row has moved or gone is dropped', () => {
  const heard = jest.fn();
  const listener = () => screen.getByTestId('cell').props.onLayout;
  render(<ListCell index={20} onLayout={heard} testID="cell" />);
  const ofOldRow = listener();
  screen.rerender(<ListCell index={2} onLayout={heard} testID="cell" />);
  const ofNewRow = listener();

  ofOldRow('moved');
  ofNewRow('shown');
  screen.unmount();
  ofNewRow('gone');
  expect(heard.mock.calls).toEqual([['shown']]);
});
