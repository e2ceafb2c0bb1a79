import { StyleSheet } from 'react-native';
import { SheetGrid } from '../../components/Desk/SheetGrid.js';
import { DateField, DecimalField, FormScreen } from '../../components/Form/index.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { EmptyState, Inline, Screen, Text } from '../../components/ui/index.js';
import { sharedTempName, usePaperSheet } from '../../hooks/Desk/usePaperSheet.js';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { useHeader } from '../../navigation/useHeader.js';
import { plural } from '../../utils/format.js';

const TEMPERATURES = { outdoorC: 'Temperature outdoors', indoorC: 'Temperature indoors' };

export function PaperSheetScreen({ navigation, route }) {
  return (
    <SiteGate siteId={route.params.siteId}>{(site) => <PaperSheet site={site} navigation={navigation} />}</SiteGate>
  );
}

function PaperSheet({ site, navigation }) {
  const toast = useToast();
  const { unit } = useUnits();
  const { form, gauges, zoneOf } = usePaperSheet(site.id, (count) => {
    navigation.popTo('Site', { siteId: site.id });
    toast(`${plural(count, 'reading')} saved`);
  });
  useHeader(`Sheet for ${site.name}`);

  if (gauges.length === 0) {
    return (
      <Screen>
        <EmptyState icon="grid-outline" title="No gauge here is read by hand" message="Go back and add one." />
      </Screen>
    );
  }
  const temperatures = Object.entries(TEMPERATURES).filter(([name]) => gauges.map(sharedTempName).includes(name));
  return (
    <FormScreen wide form={form}>
      <Inline gap="md" style={styles.fields}>
        <DateField withTime label="Read on" style={styles.date} {...form.field('takenAt')} />
        {temperatures.map(([name, label]) => (
          <DecimalField
            key={name}
            signed
            label={label}
            unit={unit('C')}
            placeholder="Optional"
            style={styles.temperature}
            {...form.field(name)}
          />
        ))}
      </Inline>
      <Text variant="caption">
        Enter goes to the next gauge. Leave a line blank to pass over it. Comments are shown on share links and in
        reports.
      </Text>
      <SheetGrid {...{ form, gauges, zoneOf }} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-end' },
  date: { flexGrow: 1, flexBasis: 240 },
  temperature: { flexGrow: 1, flexBasis: 170 },
});
