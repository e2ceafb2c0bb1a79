import { startTransition, useEffect, useState } from 'react';
import { afterPaint } from '../utils/afterPaint.js';

/** Null at first, then `value` a frame late, so that what is slow to draw never holds up the answer to a tap. */
export function useAfterPaint(value) {
  const [shown, setShown] = useState(null);
  useEffect(() => void afterPaint(() => startTransition(() => setShown(value))), [value]);
  return shown;
}
