import { useState } from 'react';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { isStud } from '../../../domain/points.js';
import { VerdictLabel } from '../../components/Analysis/VerdictChip.js';
import { VerdictChoiceSheet } from '../../components/Report/VerdictChoiceSheet.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Chip, EmptyState, List, Screen, SummaryCard, Text } from '../../components/ui/index.js';
import { useGauges } from '../../hooks/Gauge/useGauges.js';
import { formatDate } from '../../utils/format.js';

const SEARCH = { label: 'Search gauges', textOf: ({ label }) => label };

export function ClientVerdictsScreen({ route }) {
  return <SiteGate siteId={route.params.siteId}>{(site) => <ClientVerdicts site={site} />}</SiteGate>;
}

function ClientVerdicts({ site }) {
  const gauges = useGauges(site.id).filter((gauge) => hasVerdict(gauge) && !isStud(gauge));
  const [openedId, setOpenedId] = useState(null);
  const opened = gauges.find(({ id }) => id === openedId);
  return (
    <Screen scroll={false}>
      <List
        items={gauges}
        search={SEARCH}
        header={
          <Text variant="caption">
            Choose what the client reads of each gauge, in new reports and on view links. The team always sees the
            verdict.
          </Text>
        }
        renderItem={({ id, label, verdict, verdictChoice: choice }) => (
          <SummaryCard title={label} caption={choice?.words} onPress={() => setOpenedId(id)}>
            <VerdictLabel verdict={verdict ?? 'too-early'} />
            {choice?.words && (
              <Chip tone="accent" icon="create-outline" label={`Own words, ${formatDate(choice.at)}`} />
            )}
            {choice?.leftOut && <Chip tone="accent" icon="eye-off-outline" label="Left out" />}
          </SummaryCard>
        )}
        empty={
          <EmptyState
            icon="analytics-outline"
            title="No verdicts"
            message="Add a crack, tilt or extensometer gauge first."
          />
        }
      />
      {opened && <VerdictChoiceSheet gauge={opened} onClose={() => setOpenedId(null)} />}
    </Screen>
  );
}
