import { useNavigation } from '@react-navigation/native';
import { hasVerdict } from '../../../domain/analysis/limits.js';
import { useAnalysis } from '../../hooks/Analysis/useAnalysis.js';
import { ListItem } from '../ui/index.js';
import { VerdictSummary } from './VerdictSummary.js';

export function VerdictCard({ gauge }) {
  const navigation = useNavigation();
  const { analysis, error } = useAnalysis(gauge);
  if (!hasVerdict(gauge) || !gauge.latest) return null;
  return (
    <VerdictSummary gauge={gauge} analysis={analysis} error={error}>
      {analysis?.points.length > 2 && (
        <ListItem
          icon="analytics-outline"
          title="See the analysis"
          onPress={() => navigation.navigate('Analysis', { gaugeId: gauge.id })}
        />
      )}
    </VerdictSummary>
  );
}
