import { useNavigation } from '@react-navigation/native';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { ExportAction } from '../Export/ExportAction.js';
import { Card, ListItem } from '../ui/index.js';

export function SiteTools({ site }) {
  const navigation = useNavigation();
  const opens = (route) => () => navigation.navigate(route, { siteId: site.id });
  return (
    <Card>
      <ListItem
        icon="flag-outline"
        title="Trigger levels"
        subtitle="Amber and red limits for all gauges"
        onPress={opens('Triggers')}
      />
      <ExportAction site={site} />
      {site.mayManage && (
        <ListItem
          icon="push-outline"
          title="Import history"
          subtitle="A spreadsheet or a logger’s file"
          onPress={opens('SiteImport')}
        />
      )}
      <ListItem icon="time-outline" title="Activity" subtitle="Who did what, and when" onPress={opens('Activity')} />
      <ListItem icon="search" title="Search" subtitle="Labels, comments and replies" onPress={opens('SiteSearch')} />
      {site.mayManage && site.gaugeCount > 1 && (
        <ListItem
          icon="git-merge-outline"
          title="Group gauges into a point"
          subtitle="Two or three axes, or three studs"
          onPress={opens('PointForm')}
        />
      )}
      {site.mayManage && (
        <ListItem
          icon="trash-outline"
          title="Recently deleted"
          subtitle={`Can be restored for ${RETENTION_DAYS} days`}
          onPress={opens('Deleted')}
        />
      )}
    </Card>
  );
}
