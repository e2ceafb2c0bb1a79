function endsOnTarget({ changedTouches: [{ clientX, clientY }], currentTarget }) {
  const { left, right, top, bottom } = currentTarget.getBoundingClientRect();
  return clientX >= left && clientX <= right && clientY >= top && clientY <= bottom;
}

/**
 * Props that make a `Touchable` act as the finger lifts. A browser would first replay the tap as mouse events. Only for
 * a button that never scrolls, since the end of a drag or a touch that stops a fling would press it too.
 */
export const pressOnLift = (onPress) => ({
  delayPressIn: 0,
  onTouchEnd(event) {
    if (!event.cancelable || event.touches.length > 0 || !endsOnTarget(event)) return;
    // No click follows, so the button is not pressed twice.
    event.preventDefault();
    onPress();
  },
});
