import { useEffect, useState } from 'react';

const TICK = 15_000;

/** The time, kept current enough for texts such as "3 min ago". */
export function useNow() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK);
    return () => clearInterval(timer);
  }, []);
  return now;
}
