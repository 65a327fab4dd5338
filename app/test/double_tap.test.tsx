import { fireEvent, render, screen } from '@testing-library/react-native';
import { DoubleTapGuard } from '@/components/ui/controls/double_tap';
import { Tappable } from '@/components/ui/controls/tappable';

const touch = (pageX, timestamp) => ({ nativeEvent: { pageX, pageY: 100, timestamp } });

test('on a phone, the root takes a second tap on the same spot, unless the control is for repeating', async () => {
  await render(
    <DoubleTapGuard>
      <Tappable label="Save" />
      <Tappable label="One more" repeatable />
    </DoubleTapGuard>,
  );
  const isTaken = screen.root.props.onStartShouldSetResponderCapture;
  await fireEvent.press(screen.getByLabelText('Save'), touch(50, 1000));
  expect([touch(55, 1200), touch(150, 1200), touch(50, 1500)].map(isTaken)).toEqual([true, false, false]);
  await fireEvent.press(screen.getByLabelText('One more'), touch(50, 2000));
  expect(isTaken(touch(50, 2100))).toBe(false);
});
