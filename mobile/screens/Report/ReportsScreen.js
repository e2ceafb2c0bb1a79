import { datesIn } from '../../../domain/dates.js';
import { reportPeriod } from '../../../domain/reports.js';
import { siteZone } from '../../../domain/sites.js';
import { ReportChips } from '../../components/Report/ReportChips.js';
import { ReportSheet } from '../../components/Report/ReportSheet.js';
import { SiteGate } from '../../components/Sync/Gates.js';
import { Button, EmptyState, List, Screen, SummaryCard } from '../../components/ui/index.js';
import { useReports } from '../../hooks/Report/useReports.js';

export function ReportsScreen({ navigation, route }) {
  const { siteId, reportId } = route.params;
  return (
    <SiteGate siteId={siteId}>{(site) => <Reports site={site} openedId={reportId} navigation={navigation} />}</SiteGate>
  );
}

function Reports({ site, openedId, navigation }) {
  const reports = useReports(site.id);
  const dates = datesIn(siteZone(site));
  const opened = reports.find(({ id }) => id === openedId);
  const open = (reportId) => navigation.setParams({ reportId });
  const startOne = () => navigation.navigate('ReportForm', { siteId: site.id });
  return (
    <Screen
      scroll={false}
      footer={site.mayManage && !site.closed && <Button icon="add" title="New report" onPress={startOne} />}
    >
      <List
        items={reports}
        renderItem={(report) => (
          <SummaryCard
            title={`Report no. ${report.number}`}
            caption={`${reportPeriod(dates, report)} · issued ${dates.formatDate(report.createdAt)}`}
            onPress={() => open(report.id)}
          >
            <ReportChips report={report} />
          </SummaryCard>
        )}
        empty={
          <EmptyState
            icon="document-text-outline"
            title="No reports yet"
            message="An engineer issues a numbered PDF for the client, with the figures, plans, charts and photos already in it."
          />
        }
      />
      {opened && <ReportSheet site={site} report={opened} dates={dates} onClose={() => open(undefined)} />}
    </Screen>
  );
}
