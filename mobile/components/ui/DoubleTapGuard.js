import { View } from 'react-native';
import { fingerDown, fingerUp } from '../../utils/doubleTap.js';

const pointOf = ({ nativeEvent: { pageX, pageY, timestamp } }) => ({ x: pageX, y: pageY, time: timestamp });

/** The app's outermost view. It claims the second touch of a double tap before any control can. */
export function DoubleTapGuard(props) {
  return (
    <View
      onStartShouldSetResponderCapture={(event) => fingerDown(pointOf(event))}
      onTouchEndCapture={(event) => fingerUp(pointOf(event))}
      {...props}
    />
  );
}
