import { useLayoutEffect, useMemo } from 'react';
import { isReadByHand } from '../../../domain/stops.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { EmptyState, IconButton, Inline, Loading, Screen } from '../../components/ui/index.js';
import { ScanButton } from '../../components/Visit/ScanButton.js';
import { VisitButton } from '../../components/Visit/VisitButton.js';
import { VisitStop } from '../../components/Visit/VisitStop.js';
import { useLastPhotosAhead, useOwnVisit, useVisitStops } from '../../hooks/Visit/useVisits.js';
import { useWalk } from '../../hooks/Visit/useWalk.js';

export function VisitScreen({ navigation, route }) {
  const { siteId } = route.params;
  const { visit, part } = useOwnVisit(siteId);
  const isOpen = Boolean(part);
  useLayoutEffect(() => {
    const tools = () => (
      <Inline gap="xs">
        <ScanButton />
        <IconButton icon="list" label="All stops" onPress={() => navigation.navigate('VisitStops', { siteId })} />
      </Inline>
    );
    navigation.setOptions({ headerRight: isOpen ? tools : undefined });
  }, [navigation, siteId, isOpen]);

  if (part) return <Round key={part.id} visit={visit} part={part} navigation={navigation} />;
  return <NoVisit siteId={siteId} />;
}

export function NoVisit({ siteId }) {
  return (
    <SiteGate siteId={siteId}>
      {(site) => (
        <Screen footer={<VisitButton site={site} />}>
          <EmptyState
            icon="walk"
            title="You are not on a visit here"
            message="Finished visits are listed on the site."
          />
        </Screen>
      )}
    </SiteGate>
  );
}

function Round({ visit, part, navigation }) {
  const { stops: all } = useVisitStops(visit);
  useLastPhotosAhead(visit.siteId);
  const stops = useMemo(() => all.filter(isReadByHand), [all]);
  const onEnd = () => navigation.navigate('VisitSummary', { visitId: part.id });
  if (stops.length > 0) return <Walk part={part} stops={stops} onEnd={onEnd} />;
  return (
    <Screen>
      <EmptyState
        icon="speedometer-outline"
        title="No gauge is left to read"
        message="They have been archived or deleted."
        action={{ title: 'Summary', onPress: onEnd }}
      />
    </Screen>
  );
}

function Walk({ part, stops, onEnd }) {
  const walk = useWalk(part, stops);
  return walk.ready ? <VisitStop part={part} stops={stops} walk={walk} onEnd={onEnd} /> : <Loading />;
}
