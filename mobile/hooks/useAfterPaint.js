import { startTransition, useEffect, useState } from 'react';

/** Follows `value` a frame late, so that what is slow to draw never holds up the answer to a tap. */
export function useAfterPaint(value, initial = value) {
  const [shown, setShown] = useState(initial);
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setShown(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return shown;
}
