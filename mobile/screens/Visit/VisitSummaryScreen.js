import { View } from 'react-native';
import { TextField } from '../../components/Form/index.js';
import { Figure } from '../../components/Reading/ReadingFigures.js';
import { Missing } from '../../components/Sync/Missing.js';
import { Banner, Button, Card, Inline, Loading, Screen, Text } from '../../components/ui/index.js';
import { UnsentNotice, VisitState } from '../../components/Visit/VisitNotices.js';
import { ChangesCard, CrossingsCard, StopsCard } from '../../components/Visit/VisitFindings.js';
import { useSite } from '../../hooks/Site/useSites.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { useVisits, useVisitStops, useWho } from '../../hooks/Visit/useVisits.js';
import { useVisitSummary } from '../../hooks/Visit/useVisitSummary.js';
import { useHeader } from '../../navigation/useHeader.js';
import { formatDate } from '../../utils/format.js';
import { visitHours } from '../../utils/siteWords.js';

/** What a visit found and left out, both before leaving and afterwards. `visitId` is that of any of its parts. */
export function VisitSummaryScreen({ navigation, route }) {
  const { visitId } = route.params;
  const site = useSite(useRecord('visit', visitId)?.siteId);
  const visit = useVisits(site?.id).find(({ parts }) => parts.some(({ id }) => id === visitId));
  return visit ? <Summary site={site} visit={visit} navigation={navigation} /> : <Missing noun="visit" />;
}

function Summary({ site, visit, navigation }) {
  const siteId = site.id;
  const who = useWho(siteId);
  const { stops, loaded, error } = useVisitStops(visit);
  const { form, part, isOpen, carryOn, deleteVisit } = useVisitSummary(visit);
  useHeader(`Visit of ${formatDate(visit.startedAt)}`);
  if (!(loaded || error) || !form.draft.ready) return <Loading />;

  function onOpen(stopId) {
    if (isOpen) return navigation.popTo('Visit', { siteId, stopId });
    const isPoint = stops.find(({ id }) => id === stopId).entity === 'point';
    navigation.navigate(...(isPoint ? ['Point', { pointId: stopId }] : ['Gauge', { gaugeId: stopId }]));
  }
  const listed = { stops, onOpen };
  const count = (state) => String(stops.filter((stop) => stop.state === state).length);
  const report = () => navigation.navigate('ReportForm', { siteId, visitId: visit.id });
  const footer =
    isOpen || form.dirty ? (
      <>
        {form.message ? <Banner tone="danger" message={form.message} /> : null}
        <Button title={isOpen ? 'Finish visit' : 'Save note'} busy={form.busy} onPress={() => void form.submit()} />
      </>
    ) : (
      <Inline gap="md">
        <Button grow variant={site.mayManage ? 'secondary' : 'primary'} title="Done" onPress={navigation.goBack} />
        {site.mayManage && <Button grow icon="document-text-outline" title="Make a report" onPress={report} />}
      </Inline>
    );
  return (
    <Screen footer={footer}>
      {error && <Banner tone="danger" title="Some readings could not be loaded" message={error.message} />}
      <Card title={site.name} action={<VisitState visit={visit} />}>
        <Text variant="caption">{`${visitHours(visit)}, by ${who(visit.authorIds)}`}</Text>
        <Inline>
          <Figure large label="Read" value={count('read')} />
          <Figure large label="Skipped" value={count('skipped')} />
          <Figure large label="Missed" value={count('due')} />
        </Inline>
      </Card>
      <UnsentNotice site={site} />
      <CrossingsCard {...listed} />
      <StopsCard title="Missed" state="due" {...listed} />
      <StopsCard title="Skipped" state="skipped" {...listed} />
      <ChangesCard visit={visit} {...listed} />
      <StopsCard title="Read" state="read" first={0} {...listed} />
      {visit.parts
        .filter((other) => other !== part && other.note)
        .map(({ id, authorId, note }) => (
          <Card key={id} title={`Note by ${who([authorId])}`}>
            <Text selectable>{note}</Text>
          </Card>
        ))}
      {part && (
        <TextField
          label="Note"
          multiline
          placeholder="Weather, works nearby, who you spoke to"
          hint="Only the site’s team reads this."
          {...form.field('note')}
        />
      )}
      <View>
        {carryOn && <Button variant="text" icon="walk" title="Carry on with this visit" onPress={carryOn} />}
        {deleteVisit && <Button variant="dangerText" icon="trash-outline" title="Delete visit" onPress={deleteVisit} />}
      </View>
    </Screen>
  );
}
