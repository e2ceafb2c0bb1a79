import { render, screen } from '@testing-library/react-native';
import { allowSecondTap } from '../../utils/doubleTap.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';

let start = 0;
beforeEach(() => {
  start += 10_000;
  render(<DoubleTapGuard testID="app" />);
});

/** One touch, in the order in which React Native reports it. Gives whether a control received it. */
function touch(ms, { y = 100, liftedAt = y, onPress } = {}) {
  const { props } = screen.getByTestId('app');
  const event = (pageY, after) => ({ nativeEvent: { pageX: 100, pageY, timestamp: start + ms + after } });
  const claimed = props.onStartShouldSetResponderCapture(event(y, 0));
  if (!claimed) onPress?.();
  props.onTouchEndCapture(event(liftedAt, 60));
  return !claimed;
}

test('taps on one spot are swallowed for half a second after the one that acted', () => {
  expect([touch(0), touch(200, { y: 110 }), touch(550), touch(700)]).toEqual([true, false, false, true]);
});

test('a tap elsewhere is not held up', () => {
  expect([touch(0), touch(100, { y: 160 })]).toEqual([true, true]);
});

test('a drag is no tap, so a list can be flicked again at once', () => {
  expect([touch(0, { liftedAt: 300 }), touch(200)]).toEqual([true, true]);
});

test('a control that is meant to be tapped again takes both taps', () => {
  expect([touch(0, { onPress: allowSecondTap }), touch(200), touch(400)]).toEqual([true, true, false]);
});
