import { useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';
import { chartSvg } from '../../../domain/chart/svg.js';
import { DEVICE_DATES } from '../../../domain/dates.js';
import { useSharePicture } from '../../hooks/Chart/useSharePicture.js';
import { Sheet } from '../Modal/Sheet.js';
import { Button, Text } from '../ui/index.js';

const PICTURE = { width: 760, height: 380, margin: 16, dates: DEVICE_DATES };

/** react-native-svg's parser leaves character references in text as they are. */
const decoded = (node) =>
  typeof node === 'string'
    ? node.replace(/&#(\d+);/g, (_reference, code) => String.fromCharCode(code))
    : { ...node, children: node.children.map(decoded) };

export function SavePicture({ label, ...picture }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="text" icon="image-outline" title="Picture" onPress={() => setOpen(true)} />
      {open && <PictureSheet {...picture} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A phone can turn an SVG into a bitmap only once it is on the screen, so the picture is shown first. */
function PictureSheet({ chart, label, headings, onClose }) {
  const share = useSharePicture();
  const drawing = useRef(null);
  // A picture is made to be sent on.
  const events = chart.events.filter(({ shared }) => shared !== false);
  const { svg, width, height } = chartSvg({ ...chart, events }, { ...PICTURE, headings });
  const ast = useMemo(() => parse(svg, decoded), [svg]);

  async function save() {
    // A phone draws it at the screen's own density.
    const size = Platform.OS === 'web' ? { width: 2 * width, height: 2 * height } : undefined;
    await share(label, await new Promise((resolve) => drawing.current.toDataURL(resolve, size)));
    onClose();
  }
  return (
    <Sheet title="Save as a picture" onClose={onClose} footer={<Button title="Save picture" onPress={save} />}>
      <View accessible role="img" aria-label={`Picture: ${label}`} style={{ aspectRatio: width / height }}>
        <SvgAst ast={ast} override={{ ref: drawing, width: '100%', height: '100%' }} />
      </View>
      {events.length < chart.events.length && !chart.against && (
        <Text variant="caption">Diary entries that are not shared are left out.</Text>
      )}
    </Sheet>
  );
}
