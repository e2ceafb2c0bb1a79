import { useState } from 'react';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useKeptMeasurements } from '../../hooks/Sensor/useKeptMeasurements.js';
import { formatDateTime, plural } from '../../utils/format.js';
import { DateField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner, Button, Text } from '../ui/index.js';

const periodOf = ({ from, to }) =>
  from === to ? `Taken ${formatDateTime(from)}.` : `From ${formatDateTime(from)} to ${formatDateTime(to)}.`;

/** Offers what a device sent before it was linked, or while its field or calibration was wrong. */
export function KeptOffer({ channels }) {
  const { offer } = useKeptMeasurements(channels);
  const [open, setOpen] = useState(false);
  return (
    <>
      {offer?.count > 0 && (
        <Banner
          icon="archive-outline"
          title={`${plural(offer.count, 'earlier measurement')} can be added`}
          message={periodOf(offer)}
          action={{ title: 'Review', label: 'Review the earlier measurements', onPress: () => setOpen(true) }}
        />
      )}
      {open && <KeptSheet channels={channels} onClose={() => setOpen(false)} />}
    </>
  );
}

function KeptSheet({ channels, onClose }) {
  const toast = useToast();
  const [from, setFrom] = useState(null);
  const { offer, add, decline } = useKeptMeasurements(channels, from);
  async function addThem() {
    const count = await add();
    onClose();
    toast(`${plural(count, 'measurement')} added`);
  }
  const footer = (
    <>
      <Button
        title={offer ? `Add ${plural(offer.count, 'measurement')}` : 'Counting…'}
        disabled={!offer?.count}
        onPress={addThem}
      />
      <Button variant="text" title="Leave them out" onPress={() => decline().then(onClose)} />
    </>
  );
  return (
    <Sheet title="Earlier measurements" onClose={onClose} footer={footer}>
      <Text>
        These arrived before the gauge was set up to take them. They will be charted and judged like any others.
      </Text>
      {offer?.count > 0 && <Text variant="strong">{periodOf(offer)}</Text>}
      {offer?.replacing > 0 && (
        <Banner
          tone="warning"
          title={`This replaces ${plural(offer.replacing, 'reading')}`}
          message="They came through the field that was chosen before. To undo it, choose that field again."
        />
      )}
      <DateField
        label="Only from"
        withTime
        emptyText="The first"
        hint="If it was switched on before it was fitted, give the time of fitting."
        value={from}
        onChange={setFrom}
      />
    </Sheet>
  );
}
