import { useNavigation } from '@react-navigation/native';
import { RETENTION_DAYS } from '../../../domain/limits.js';
import { Card, ListItem } from '../ui/index.js';
import { LinksCard } from './LinksCard.js';
import { TeamCard } from './TeamCard.js';

export function SiteSharing({ site }) {
  const navigation = useNavigation();
  const isOwner = site.role === 'owner';
  const opens = (route) => () => navigation.navigate(route, { siteId: site.id });
  return (
    <>
      <TeamCard site={site} />
      {isOwner && <LinksCard site={site} />}
      <Card title="The record">
        <ListItem icon="time-outline" title="Activity" subtitle="Who did what, and when" onPress={opens('Activity')} />
        <ListItem icon="search" title="Search" subtitle="Labels, comments and replies" onPress={opens('SiteSearch')} />
        {isOwner && (
          <ListItem
            icon="trash-outline"
            title="Recently deleted"
            subtitle={`Can be restored for ${RETENTION_DAYS} days`}
            onPress={opens('Deleted')}
          />
        )}
      </Card>
    </>
  );
}
