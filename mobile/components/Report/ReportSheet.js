import { reportPeriod } from '../../../domain/reports.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useReportActions } from '../../hooks/Report/useReports.js';
import { useNames } from '../../hooks/Sharing/useNames.js';
import { formatBytes } from '../../utils/format.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner, Button, Inline, Loading, Row } from '../ui/index.js';
import { ReportChips } from './ReportChips.js';

export function ReportSheet({ site, report, dates, onClose }) {
  const { share, showOnLink, withdraw } = useReportActions(site, report);
  const { confirm } = useDialog();
  const { nameOf } = useNames(site.id);
  const { number, status, onLink, bytes } = report;

  async function askToWithdraw() {
    const title = `Withdraw report no. ${number}?`;
    const message = 'It leaves the view links for good, and the team keeps it. Tell anyone who has a copy already.';
    if (await confirm({ title, message, confirmTitle: 'Withdraw', destructive: true })) await withdraw();
  }

  return (
    <Sheet title={`Report no. ${number}`} onClose={onClose}>
      <Inline>
        <ReportChips report={report} />
      </Inline>
      <Row label="Period" value={reportPeriod(dates, report)} />
      <Row label="Issued" value={dates.formatDate(report.createdAt)} note={nameOf(report.authorId)} />
      {status === 'withdrawn' && (
        <Row label="Withdrawn" value={dates.formatDate(report.withdrawnAt)} note={nameOf(report.withdrawnBy)} />
      )}
      {status === 'making' && <Loading message="The server is making the PDF. You need not wait here." />}
      {status === 'failed' && (
        <Banner
          tone="danger"
          message="The server could not make it. Issue a new one, and if that fails too, tell whoever runs the server."
        />
      )}
      {bytes > 0 && <Button icon="share-outline" title={`Share PDF (${formatBytes(bytes)})`} onPress={share} />}
      {site.mayManage && status === 'issued' && (
        <>
          <Button
            variant="secondary"
            icon={onLink ? 'eye-off-outline' : 'link'}
            title={onLink ? 'Take off view links' : 'Show on view links'}
            onPress={() => showOnLink(!onLink)}
          />
          <Button variant="dangerText" title="Withdraw report" onPress={askToWithdraw} />
        </>
      )}
    </Sheet>
  );
}
