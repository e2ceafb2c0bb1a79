import { useRef, useState } from 'react';
import { View } from 'react-native';
import { toIso } from '../../../domain/time.js';
import { themed } from '../../styles/theme.js';

/** A finger that moves less than this has tapped. */
const SHORTEST_DRAG = 16;

/** Lies over a plot. It gives `onTouch` the time of a tap, and `onZoom` the `{from, to}` of a sideways drag. */
export function TouchLayer({ layout: { plot, x }, cursor, onTouch, onZoom }) {
  const styles = useStyles();
  const start = useRef(null);
  const [selected, setSelected] = useState(null);

  const inPlot = (position) => Math.min(Math.max(position - plot.left, 0), plot.width);
  // By the page's coordinates, because Android's `locationX` jumps once the finger has left the view.
  function dragOf({ nativeEvent: { pageX, pageY } }) {
    const { locationX, ...first } = start.current;
    const [sideways, upward] = [pageX - first.pageX, pageY - first.pageY];
    const ends = [inPlot(locationX), inPlot(locationX + sideways)].sort((a, b) => a - b);
    return ends[1] - ends[0] >= SHORTEST_DRAG && Math.abs(sideways) > Math.abs(upward) ? ends : null;
  }
  function begin({ nativeEvent: { locationX, pageX, pageY } }) {
    start.current = { locationX, pageX, pageY };
    onTouch(x.invert(inPlot(locationX)));
  }
  function finish(event) {
    setSelected(null);
    const [from, to] = dragOf(event)?.map((position) => toIso(Math.round(x.invert(position)))) ?? [];
    if (from) onZoom({ from, to });
  }

  const column = (from, width) => ({ left: plot.left + from, width, top: plot.top, height: plot.height });
  return (
    <>
      {selected && <View style={[styles.selected, column(selected[0], selected[1] - selected[0])]} />}
      {!selected && cursor != null && <View style={[styles.cursor, column(x(cursor), 1)]} />}
      <View
        style={styles.surface}
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderMove={(event) => setSelected(dragOf(event))}
        onResponderRelease={finish}
        onResponderTerminationRequest={() => !selected}
        onResponderTerminate={() => setSelected(null)}
      />
    </>
  );
}

const useStyles = themed((colors) => ({
  // A browser keeps the upward swipe for scrolling, and leaves the sideways one to the chart.
  surface: { position: 'absolute', inset: 0, touchAction: 'pan-y' },
  cursor: { position: 'absolute', backgroundColor: colors.ink },
  selected: { position: 'absolute', backgroundColor: colors.line, opacity: 0.2 },
}));
