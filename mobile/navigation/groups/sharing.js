import { ActivityScreen } from '../../screens/Sharing/ActivityScreen.js';
import { ApprovalScreen } from '../../screens/Sharing/ApprovalScreen.js';
import { DeletedScreen } from '../../screens/Sharing/DeletedScreen.js';
import { ExportScreen } from '../../screens/Export/ExportScreen.js';
import { InviteScreen } from '../../screens/Account/InviteScreen.js';
import { PhotoTimelineScreen } from '../../screens/Photo/PhotoTimelineScreen.js';
import { ReadingScreen } from '../../screens/Reading/ReadingScreen.js';
import { SiteSearchScreen } from '../../screens/Sharing/SiteSearchScreen.js';

export const sharingScreens = [
  { name: 'Reading', component: ReadingScreen, title: 'Reading', path: 'gauges/:gaugeId/readings/:readingId' },
  { name: 'Approval', component: ApprovalScreen, title: 'Approval queue', path: 'gauges/:gaugeId/approval' },
  { name: 'PhotoTimeline', component: PhotoTimelineScreen, title: 'Photo timeline', path: 'gauges/:gaugeId/photos' },
  { name: 'Activity', component: ActivityScreen, title: 'Activity', path: 'sites/:siteId/activity' },
  { name: 'SiteSearch', component: SiteSearchScreen, title: 'Search', path: 'sites/:siteId/search' },
  { name: 'Deleted', component: DeletedScreen, title: 'Recently deleted', path: 'sites/:siteId/deleted' },
  { name: 'Export', component: ExportScreen, title: 'Export', path: 'sites/:siteId/export' },
  { name: 'Invite', component: InviteScreen, title: 'Invitation', path: 'invite', anyone: true },
];
