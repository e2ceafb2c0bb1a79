import { VERDICT_CAUTION, verdictDetails, verdictWords } from '../../../domain/analysis/wording.js';
import { DEVICE_DATES } from '../../../domain/dates.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { Banner, Card, Loading, Row, Text } from '../ui/index.js';
import { VerdictLabel } from './VerdictChip.js';

const TITLE = 'Is it moving?';

/** The verdict's card, for what `useAnalysis` gave. Unless it is `detailed`, it shows only what qualifies the sentence. */
export function VerdictSummary({ gauge, analysis, error, detailed, children }) {
  const { choices } = useUnits();
  if (!analysis) {
    return (
      <Card title={TITLE}>
        {error ? (
          <Banner tone="warning" title="The verdict could not be loaded" message={error.message} />
        ) : (
          <Loading />
        )}
      </Card>
    );
  }
  const details = verdictDetails(gauge, analysis, choices, DEVICE_DATES).filter(
    ({ essential }) => detailed || essential,
  );
  const { observed, follows, next } = verdictWords(gauge, analysis, choices, DEVICE_DATES);
  return (
    <Card title={TITLE} action={<VerdictLabel verdict={analysis.verdict} />}>
      {observed ? <Text variant="strong">{observed}</Text> : null}
      <Text>{follows}</Text>
      {next ? <Text>{next}</Text> : null}
      {details.map(({ label, value }) => (
        <Row key={label} label={label} value={value} />
      ))}
      {analysis.verdict !== 'too-early' && <Text variant="caption">{VERDICT_CAUTION}</Text>}
      {error ? <Text variant="caption">This is the last verdict that this device fetched. {error.message}</Text> : null}
      {children}
    </Card>
  );
}
