import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { layOutChart, readChartAt } from '../../../domain/chart/layout.js';
import { DEVICE_DATES } from '../../../domain/dates.js';
import { useRecord, useRecords } from '../../hooks/Sync/useRecords.js';
import { SPACE, themed } from '../../styles/theme.js';
import { Banner, Button, Inline } from '../ui/index.js';
import { Legend } from './Legend.js';
import { Plot } from './Plot.js';
import { SavePicture } from './SavePicture.js';
import { TouchLayer } from './TouchLayer.js';

/**
 * Draws a chart of domain/chart with its legend and its site's diary. A touch reads the nearest values, and a drag zooms.
 * A parent that fetches finer data for the zoomed period holds `zoom` itself, and gives `onZoom`. `heading` goes on a
 * saved picture.
 */
export const Chart = memo(function Chart({ siteId, label, heading = label, chart: whole, zoom: heldZoom, onZoom }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const height = width > 700 ? 340 : 240;
  const [touched, setTouched] = useState(null);
  const [ownZoom, setOwnZoom] = useState(null);
  const [zoom, setZoom] = onZoom ? [heldZoom, onZoom] : [ownZoom, setOwnZoom];

  const site = useRecord('site', siteId);
  const diary = useRecords('diaryEntry', { siteId });
  const chart = useMemo(
    () => ({ ...whole, events: [...(whole.events ?? []), ...diary], ...(zoom && { period: zoom }) }),
    [whole, diary, zoom],
  );
  const layout = useMemo(
    () => (width > 0 ? layOutChart(chart, { width, height, dates: DEVICE_DATES }) : null),
    [chart, width, height],
  );
  const reading = layout && touched !== null ? readChartAt(chart, layout, touched) : null;

  function zoomTo(period) {
    setTouched(null);
    setZoom(period);
  }
  // A screen that is covered by another reports no width in a browser.
  const measure = ({ nativeEvent: { layout: box } }) => box.width > 0 && setWidth(Math.floor(box.width));
  return (
    <View style={styles.chart}>
      <View accessible role="img" aria-label={label} style={{ height }} onLayout={measure}>
        {layout && (
          <View style={styles.layer}>
            <Plot layout={layout} />
            {!chart.against && (
              <TouchLayer layout={layout} cursor={reading?.time} onTouch={setTouched} onZoom={zoomTo} />
            )}
          </View>
        )}
      </View>
      {layout?.note ? <Banner tone="neutral" message={layout.note} /> : null}
      <Legend chart={chart} reading={reading} footnotes={layout?.footnotes ?? []} />
      <Inline style={styles.actions}>
        {zoom && <Button variant="text" icon="contract-outline" title="Zoom out" onPress={() => zoomTo(null)} />}
        <SavePicture chart={chart} label={label} headings={site ? [heading, site.name] : [heading]} />
      </Inline>
    </View>
  );
});

const useStyles = themed(() => ({
  chart: { gap: SPACE.sm },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
  actions: { justifyContent: 'flex-end', marginVertical: -SPACE.sm },
}));
