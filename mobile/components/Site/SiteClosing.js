import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../hooks/Modal/useFeedback.js';
import { useClosing } from '../../hooks/Site/useClosing.js';
import { goHome } from '../../navigation/goHome.js';
import { Banner, Card, ListItem } from '../ui/index.js';

export function CloseSiteCard({ site }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { close } = useClosing(site);

  async function closeSite() {
    if (!(await close())) return;
    goHome(navigation);
    toast(`${site.name} is closed`);
  }
  return (
    <Card>
      <ListItem
        icon="archive-outline"
        title="Close this site"
        subtitle="For a finished job. Its record is kept"
        onPress={closeSite}
      />
    </Card>
  );
}

export function ClosedBanner({ site }) {
  const { reopen, isReopening } = useClosing(site);
  if (isReopening) {
    return <Banner icon="cloud-download" title="Reopening" message="Its gauges come back with the next sync." />;
  }
  const who = site.mayManage ? 'Reopen it' : 'An owner or an engineer can reopen it';
  return (
    <Banner
      icon="archive"
      title="This site is closed"
      message={`Its gauges, readings and photos are on the server. ${who} to see them here.`}
      action={site.mayManage && { title: 'Reopen', onPress: reopen }}
    />
  );
}
