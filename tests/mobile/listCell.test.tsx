import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../../mobile/src/components/common/ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 342, height: 120 } } };

/** Returns the listener that a layout event in flight would call. */
function renderCell(onLayout) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

test('passes a late layout event to the handler of the current row', () => {
  const currentHandler = jest.fn();
  const dispatchLayout = renderCell(jest.fn());
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  dispatchLayout(LAYOUT_EVENT);

  expect(currentHandler).toHaveBeenCalledWith(LAYOUT_EVENT);
});

test('ignores a layout event after the cell is unmounted', () => {
  const handler = jest.fn();
  const dispatchLayout = renderCell(handler);
  screen.unmount();

  dispatchLayout(LAYOUT_EVENT);

  expect(handler).not.toHaveBeenCalled();
});
