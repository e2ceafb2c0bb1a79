import { DEFAULT_ALPHA_PER_C, DEFAULT_REF_TEMP_C, GAUGE_TYPES } from '../../../domain/gauges.js';
import { isDerived } from '../../../domain/points.js';
import { checkFields } from '../../../domain/schemas/records.js';
import { plural } from '../../utils/format.js';
import { NEW_ZONE } from '../../utils/gaugeEntry.js';
import { useForm } from '../Form/useForm.js';
import { useGaugeQuestions } from '../Gauge/useGaugeQuestions.js';
import { useDialog, useToast } from '../Modal/useFeedback.js';
import { useZones } from '../Site/useSites.js';
import { useSave } from '../Sync/useSave.js';

const BLANK = {
  setting: 'zoneId',
  zoneId: undefined,
  zoneName: '',
  indoor: true,
  baseLengthMm: null,
  alphaPerC: DEFAULT_ALPHA_PER_C,
  refTempC: DEFAULT_REF_TEMP_C,
  status: 'archived',
};

const COMPENSATION = ['baseLengthMm', 'alphaPerC', 'refTempC'];

const takes = (gauge, setting) =>
  !COMPENSATION.includes(setting) || (GAUGE_TYPES[gauge.type].compensated && !isDerived(gauge));

const writesOf = (gauges, setting, valueOf) =>
  gauges.map((gauge) => ({ entity: 'gauge', id: gauge.id, fields: { [setting]: valueOf(gauge) } }));

/** A form that gives one `setting` of all these gauges one value. It can be undone for as long as its toast shows. */
export function useGaugesEdit({ siteId, gauges, onSaved }) {
  const { saveMany, newId } = useSave();
  const { confirm } = useDialog();
  const { acceptsIndoors } = useGaugeQuestions(siteId);
  const toast = useToast();
  const zones = useZones(siteId);

  function check({ setting, zoneName, ...values }) {
    const value = values[setting];
    if (value === NEW_ZONE) {
      const { fields, errors } = checkFields('zone', { siteId, name: zoneName });
      return errors ? { errors: { zoneName: errors.name } } : { fields: { setting, zone: fields } };
    }
    // A field left blank by mistake must not clear a setting of every gauge.
    if (setting === 'zoneId' ? value === undefined : value === null) return { errors: { [setting]: 'Required' } };
    const { errors } = checkFields('gauge', { [setting]: value }, { current: gauges[0] });
    return errors ? { errors } : { fields: { setting, value } };
  }

  function agrees(setting, value, changing) {
    if (setting === 'indoor' && value) return acceptsIndoors(changing);
    const readings = changing.reduce((sum, { readingCount }) => sum + readingCount, 0);
    if (!COMPENSATION.includes(setting) || readings === 0) return true;
    return confirm({
      title: `Change ${plural(changing.length, 'gauge')}?`,
      message: `The compensated value of ${plural(readings, 'reading')} will be worked out again. The values as read stay as they are.`,
      confirmTitle: 'Change them',
    });
  }

  async function onSubmit({ setting, value: typed, zone }) {
    const namesake = zone && zones.find(({ name }) => name.toLowerCase() === zone.name.toLowerCase());
    const value = zone ? (namesake?.id ?? newId()) : typed;
    const changing = gauges.filter((gauge) => takes(gauge, setting) && gauge[setting] !== value);
    if (!(await agrees(setting, value, changing))) return;

    const zoneWrites = zone && !namesake ? [{ entity: 'zone', id: value, fields: zone }] : [];
    await saveMany([...zoneWrites, ...writesOf(changing, setting, () => value)]);
    onSaved();
    const undo = { title: 'Undo', onPress: () => saveMany(writesOf(changing, setting, (gauge) => gauge[setting])) };
    if (changing.length === 0) toast('No gauge needed changing');
    else toast(`${plural(changing.length, 'gauge')} changed`, { action: undo });
  }

  return useForm({ initial: { ...BLANK, ...(zones.length === 0 && { zoneId: NEW_ZONE }) }, check, onSubmit });
}
