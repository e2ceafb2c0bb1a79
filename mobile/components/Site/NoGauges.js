import { EmptyState } from '../ui/index.js';

export function NoGauges({ site }) {
  const message = site.mayManage
    ? 'Add a gauge for each crack or point that you watch here.'
    : 'They appear here when the owner or an engineer adds them.';
  return <EmptyState icon="speedometer-outline" title="No gauges yet" message={message} />;
}
