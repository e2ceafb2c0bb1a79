import { isOnLink } from '../../../domain/reports.js';
import { LevelChip } from '../Alerts/LevelChip.js';
import { Chip } from '../ui/index.js';

const STATUSES = {
  making: { label: 'Being made', icon: 'hourglass-outline' },
  failed: { label: 'Could not be made', icon: 'close-circle', tone: 'danger' },
  withdrawn: { label: 'Withdrawn', icon: 'ban' },
};

export function ReportChips({ report }) {
  return (
    <>
      {report.status === 'issued' ? <LevelChip level={report.level} /> : <Chip {...STATUSES[report.status]} />}
      {isOnLink(report) && <Chip label="On view links" icon="link" tone="accent" />}
    </>
  );
}
