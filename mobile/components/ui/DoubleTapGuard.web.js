import { useEffect } from 'react';
import { View } from 'react-native';
import { fingerDown, fingerUp } from '../../utils/doubleTap.js';

function swallowSecondClick(event) {
  // A click made by a key or by the app itself has a count of 0.
  if (event.detail === 0) return;
  const point = { x: event.clientX, y: event.clientY, time: event.timeStamp };
  if (fingerDown(point)) {
    event.stopPropagation();
    event.preventDefault();
  }
  fingerUp(point);
}

/** In a browser every control acts on a click, and dialogs are drawn outside the app's view: the window sees them all. */
export function DoubleTapGuard(props) {
  useEffect(() => {
    window.addEventListener('click', swallowSecondClick, true);
    return () => window.removeEventListener('click', swallowSecondClick, true);
  }, []);
  return <View {...props} />;
}
