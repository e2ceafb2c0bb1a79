import { useState } from 'react';
import { useGauge } from '../../hooks/Gauge/useGauges.js';
import { useLinks } from '../../hooks/Sharing/useLinks.js';
import { formatDate, plural } from '../../utils/format.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner, Button, Card, Chip, ListItem, Text } from '../ui/index.js';
import { LINK_KINDS, LinkDetails, linkTitle } from './LinkDetails.js';
import { NewLinkSheet } from './NewLinkSheet.js';

const hasEnded = ({ state }) => state === 'revoked' || state === 'expired';

export function LinksCard({ site }) {
  const { links } = useLinks(site.id);
  const [creating, setCreating] = useState(false);
  const [showsEnded, setShowsEnded] = useState(false);
  const [openedId, setOpenedId] = useState(null);
  const opened = links.find(({ id }) => id === openedId);
  const close = () => setOpenedId(null);
  const ended = links.filter(hasEnded);
  const shown = [...links.filter((link) => !hasEnded(link)), ...(showsEnded ? ended : [])];

  return (
    <Card title="Share links">
      {links.some(({ state }) => state === 'paused') && (
        <Banner
          tone="warning"
          message="The server was restored from a backup. Confirm the links that should still work."
        />
      )}
      {shown.length === 0 && (
        <Text tone="secondary">Let a client follow this site, or a caretaker send readings, with no account.</Text>
      )}
      {shown.map((link) => (
        <LinkItem key={link.id} link={link} onPress={hasEnded(link) ? undefined : () => setOpenedId(link.id)} />
      ))}
      {ended.length > 0 && (
        <Button
          variant="text"
          title={`${showsEnded ? 'Hide' : 'Show'} ${plural(ended.length, 'ended link')}`}
          onPress={() => setShowsEnded(!showsEnded)}
        />
      )}
      <Button variant="secondary" icon="link" title="Create share link" onPress={() => setCreating(true)} />
      {creating && <NewLinkSheet siteId={site.id} onClose={() => setCreating(false)} />}
      {opened && (
        <Sheet title={linkTitle(opened)} onClose={close}>
          <LinkDetails link={opened} onClose={close} />
        </Sheet>
      )}
    </Card>
  );
}

function LinkItem({ link, onPress }) {
  const gauge = useGauge(link.gaugeId);
  const { name, icon } = LINK_KINDS[link.kind];
  const details = [
    link.note && name,
    link.gaugeId && (gauge?.label ?? 'Deleted gauge'),
    gauge?.status === 'archived' && 'takes nothing while it is archived',
    link.expiresAt ? `until ${formatDate(link.expiresAt)}` : `made ${formatDate(link.createdAt)}`,
  ];
  return (
    <ListItem
      icon={icon}
      title={linkTitle(link)}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        link.state !== 'live' && <Chip tone={link.state === 'paused' ? 'warning' : 'neutral'} label={link.state} />
      }
      onPress={onPress}
    />
  );
}
