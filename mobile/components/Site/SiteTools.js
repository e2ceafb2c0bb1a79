import { useNavigation } from '@react-navigation/native';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { Card, ListItem } from '../ui/index.js';

const manages = (site) => site.mayManage;
const hasSeveral = (site) => site.gaugeCount > 1;
const managesSeveral = (site) => manages(site) && hasSeveral(site);

/**
 * A site's tools by group. Each opens its `route` with `{siteId}`, and is offered only `when(site)`. A closed site
 * offers those that work `whenClosed`, which is without its gauges on the device.
 */
const TOOLS = {
  Results: [
    {
      icon: 'document-text-outline',
      title: 'Reports',
      subtitle: 'Numbered PDFs for the client',
      route: 'Reports',
      whenClosed: true,
    },
    {
      icon: 'git-compare-outline',
      title: 'Compare gauges',
      subtitle: 'Their movement on one chart',
      route: 'Compare',
      when: hasSeveral,
    },
    {
      icon: 'share-outline',
      title: 'Export',
      subtitle: 'Excel, CSV, or ZIP with photos',
      route: 'Export',
      whenClosed: true,
    },
  ],
  Record: [
    { icon: 'walk', title: 'Visits', subtitle: 'Who came, and what they found', route: 'Visits', when: hasSeveral },
    { icon: 'calendar-outline', title: 'Diary', subtitle: 'Works and events, drawn on the charts', route: 'Diary' },
    {
      icon: 'grid-outline',
      title: 'Type up a sheet',
      subtitle: 'A visit’s readings, from paper',
      route: 'PaperSheet',
      when: hasSeveral,
    },
    {
      icon: 'push-outline',
      title: 'Import history',
      subtitle: 'A spreadsheet or a logger’s file',
      route: 'SiteImport',
      when: manages,
    },
    { icon: 'time-outline', title: 'Activity', subtitle: 'Who did what, and when', route: 'Activity' },
    { icon: 'search', title: 'Search', subtitle: 'Labels, comments and replies', route: 'SiteSearch' },
    {
      icon: 'trash-outline',
      title: 'Recently deleted',
      subtitle: `Can be restored for ${RETENTION_DAYS} days`,
      route: 'Deleted',
      when: manages,
    },
  ],
  'Set up': [
    {
      icon: 'map-outline',
      title: 'Plans',
      subtitle: 'Pin gauges on a photo or a drawing',
      route: 'Plans',
      when: manages,
    },
    {
      icon: 'swap-vertical',
      title: 'Walking order',
      subtitle: 'The order of the gauges on a visit',
      route: 'WalkingOrder',
      when: managesSeveral,
    },
    {
      icon: 'qr-code-outline',
      title: 'QR labels',
      subtitle: 'Print them, and scan one to read its gauge',
      route: 'Labels',
      when: hasSeveral,
    },
    {
      icon: 'checkbox-outline',
      title: 'Change several gauges',
      subtitle: 'Their zone or settings, at once',
      route: 'GaugesEdit',
      when: managesSeveral,
    },
    {
      icon: 'flag-outline',
      title: 'Trigger levels',
      subtitle: 'Amber and red limits for all gauges',
      route: 'Triggers',
    },
    {
      icon: 'git-merge-outline',
      title: 'Group gauges into a point',
      subtitle: 'Two or three axes, or three studs',
      route: 'PointForm',
      when: managesSeveral,
    },
  ],
};

export function SiteTools({ site }) {
  const navigation = useNavigation();
  const isOffered = ({ when, whenClosed }) => (whenClosed || !site.closed) && (!when || when(site));
  return Object.entries(TOOLS)
    .filter(([, tools]) => tools.some(isOffered))
    .map(([group, tools]) => (
      <Card key={group} title={group}>
        {tools.filter(isOffered).map(({ icon, title, subtitle, route }) => (
          <ListItem
            key={route}
            icon={icon}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(route, { siteId: site.id })}
          />
        ))}
      </Card>
    ));
}
