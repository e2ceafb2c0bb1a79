import { AXIS_NAMES, directionName, LAYOUTS } from '../../../domain/points.js';
import {
  ChoiceField,
  FieldPair,
  FormScreen,
  SelectField,
  SwitchField,
  TextField,
} from '../../components/Form/index.js';
import { LAYOUT_OPTIONS } from '../../components/Gauge/InstrumentFields.js';
import { INDOORS, zoneOptions } from '../../components/Gauge/PlacementFields.js';
import { ArchiveItem } from '../../components/Gauge/RetireGauge.js';
import { PointGate, SiteGate } from '../../components/Sync/Gates.js';
import { StudDiagram } from '../../components/Point/StudDiagram.js';
import { Card, ListItem, Row, Text } from '../../components/ui/index.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { directionField, SIGNS, usePointForm } from '../../hooks/Point/usePointForm.js';
import { useZones } from '../../hooks/Site/useSites.js';
import { goHome } from '../../navigation/goHome.js';

const EXAMPLES = {
  x: ['opening', 'closing'],
  y: ['left side down', 'left side up'],
  z: ['left side out', 'left side in'],
};

export function PointFormScreen({ navigation, route }) {
  const { siteId, pointId } = route.params;
  if (!pointId)
    return <SiteGate siteId={siteId}>{() => <PointForm siteId={siteId} navigation={navigation} />}</SiteGate>;
  return (
    <PointGate pointId={pointId}>
      {(point) => <PointForm siteId={point.siteId} point={point} navigation={navigation} />}
    </PointGate>
  );
}

function PointForm({ siteId, point, navigation }) {
  const { confirm } = useDialog();
  const zones = useZones(siteId);
  const { form, free, ungroup } = usePointForm({
    siteId,
    point,
    onSaved: (pointId) => navigation.popTo('Point', { pointId }),
  });
  const { layout } = form.values;
  const choices = free.map(({ id, label, model }) => ({ value: id, label, note: model }));

  async function askAndUngroup() {
    const derived =
      layout === 'three-stud'
        ? ' Its opening and shear are deleted, with their thresholds; grouping the studs again works them out anew.'
        : '';
    const message = `Its gauges keep all their readings, and are listed one by one.${derived}`;
    if (!(await confirm({ title: `Ungroup ${point.label}?`, message, confirmTitle: 'Ungroup', destructive: true })))
      return;
    await ungroup();
    goHome(navigation, { name: 'Site', params: { siteId } });
  }

  return (
    <FormScreen form={form}>
      <TextField label="Label" placeholder="e.g. Gable crack" hint="Shown in reports." {...form.field('label')} />
      {!point && <ChoiceField label="Layout" options={LAYOUT_OPTIONS} {...form.field('layout')} />}
      <Card title="Its gauges">
        {layout === 'three-stud' && <StudDiagram />}
        {LAYOUTS[layout].axes.map((axis) =>
          point?.gauges[axis] ? (
            <Row key={axis} label={AXIS_NAMES[axis]} value={point.gauges[axis].label} />
          ) : (
            <SelectField key={axis} label={AXIS_NAMES[axis]} options={choices} {...form.field(axis)} />
          ),
        )}
        {layout === 'three-stud' && !point && (
          <Text variant="caption">
            Their figures as read must be the whole distances. If a zero was taken off by hand, first give it to each
            gauge.
          </Text>
        )}
      </Card>
      <DirectionFields form={form} />
      {point && (
        <>
          <Card title="Where it is">
            {zones.length > 0 && <SelectField label="Zone" options={zoneOptions(zones)} {...form.field('zoneId')} />}
            <SwitchField {...INDOORS} {...form.field('indoor')} />
          </Card>
          <Card>
            <ArchiveItem noun="point" status={point.status} onStatus={form.submit} />
            <ListItem
              icon="unlink-outline"
              tone="danger"
              title="Ungroup point"
              chevron={false}
              onPress={askAndUngroup}
            />
          </Card>
        </>
      )}
    </FormScreen>
  );
}

function DirectionFields({ form }) {
  return (
    <Card title="Names of its directions">
      <Text variant="caption">Optional. What it means when an axis rises or falls.</Text>
      {LAYOUTS[form.values.layout].results.map((axis) => (
        <FieldPair key={axis}>
          {SIGNS.map((sign, index) => (
            <TextField
              key={sign}
              label={`${AXIS_NAMES[axis]} ${index === 0 ? 'rising' : 'falling'}`}
              placeholder={directionName({}, axis, index === 0 ? 1 : -1) ?? `e.g. ${EXAMPLES[axis][index]}`}
              autoCapitalize="none"
              {...form.field(directionField(axis, sign))}
            />
          ))}
        </FieldPair>
      ))}
    </Card>
  );
}
