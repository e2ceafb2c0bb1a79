import { useState } from 'react';
import { useSensorActions } from '../../hooks/Sensor/useSensorActions.js';
import { useLinks } from '../../hooks/Sharing/useLinks.js';
import { useRecord } from '../../hooks/Sync/useRecords.js';
import { useCopy } from '../../hooks/ui/useCopy.js';
import { plural } from '../../utils/format.js';
import { Sheet } from '../Modal/Sheet.js';
import { KeySheet } from '../Sensor/KeySheet.js';
import { Banner, Button, Chip, ListItem, Text } from '../ui/index.js';
import { LINK_KINDS, linkTitle } from './LinkDetails.js';

/** After a removal, offers to replace what the leaver could still use without an account. `known` is of `useKnownSecrets`. */
export function KnownSecretsSheet({ known: { displayName, links, sensors }, onClose }) {
  const done = <Button variant="secondary" title="Done" onPress={onClose} />;
  return (
    <Sheet title="Replace what they knew?" onClose={onClose} footer={done}>
      <Text>{displayName} has been removed, but may have kept these. They work without an account.</Text>
      {links.length > 0 && <KnownLinks known={links} />}
      {sensors.length > 0 && (
        <Text variant="caption">A sensor whose key is replaced sends nothing until it is given the new one.</Text>
      )}
      {sensors.map((sensor) => (
        <KnownKey key={sensor.id} sensor={sensor} />
      ))}
    </Sheet>
  );
}

function KnownLinks({ known }) {
  const { links, replace } = useLinks();
  const addresses = new Map(links.map(({ id, url }) => [id, url]));
  const unchanged = known.filter(({ id, url }) => addresses.get(id) === url);
  return (
    <>
      {unchanged.length > 0 ? (
        <Button
          icon="refresh"
          title={`Replace ${plural(unchanged.length, 'link')}`}
          onPress={() => replace(unchanged)}
        />
      ) : (
        <Banner tone="success" message="The old addresses no longer work. Send the new ones to those who need them." />
      )}
      {known.map((link) => (
        <KnownLink key={link.id} link={link} newUrl={unchanged.includes(link) ? null : addresses.get(link.id)} />
      ))}
    </>
  );
}

function KnownLink({ link, newUrl }) {
  const copy = useCopy();
  const title = linkTitle(link);
  return (
    <ListItem
      icon={LINK_KINDS[link.kind].icon}
      title={title}
      subtitle={useRecord('site', link.siteId)?.name}
      right={
        newUrl && <Button variant="text" title="Copy" label={`Copy ${title}`} onPress={() => copy('Link', newUrl)} />
      }
    />
  );
}

function KnownKey({ sensor }) {
  const { replaceKey } = useSensorActions(sensor);
  const [replaced, setReplaced] = useState(false);
  const replace = () => replaceKey().then(() => setReplaced(true));
  const name = sensor.integrationId ? `${sensor.serial} and the rest of its integration` : sensor.serial;
  const action = <Button variant="text" title="Replace key" label={`Replace key of ${name}`} onPress={replace} />;
  return (
    <>
      <ListItem
        icon="key-outline"
        title={name}
        subtitle={useRecord('site', sensor.siteId)?.name}
        right={replaced ? <Chip tone="success" icon="checkmark" label="replaced" /> : action}
      />
      <KeySheet gaugeId={sensor.gaugeId} />
    </>
  );
}
