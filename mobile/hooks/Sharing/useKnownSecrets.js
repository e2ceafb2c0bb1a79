import { useState } from 'react';
import { useStore } from 'react-redux';
import { linkState } from '../../../domain/links.js';
import { mayManage, mayOwn } from '../../../domain/roles.js';
import { selectGroup } from '../../context/store/selectors/records.js';

/** Owners are sent a site's links, and whoever manages a sensor may have been shown its key. */
function secretsKnownTo(state, userId, siteIds) {
  const memberships = selectGroup(state, 'member', 'userId', userId).filter(({ siteId }) => siteIds.includes(siteId));
  const seen = (entity, mightHave) =>
    memberships
      .filter(({ highestRole, role }) => mightHave(highestRole ?? role))
      .flatMap(({ siteId }) => selectGroup(state, entity, 'siteId', siteId));
  const links = seen('link', mayOwn).filter((link) => ['live', 'paused'].includes(linkState(link, Date.now())));
  // The channels of a device share a key, and so do the devices of an integration.
  const byKey = seen('sensor', mayManage).map((sensor) => [
    sensor.integrationId ?? sensor.deviceId ?? sensor.id,
    sensor,
  ]);
  return { links, sensors: [...new Map(byKey).values()] };
}

/** `removing(person, siteIds, remove)` runs the removal, and then sets `known` if they leave knowing links or keys. */
export function useKnownSecrets() {
  const store = useStore();
  const [known, setKnown] = useState(null);

  async function removing({ userId, displayName }, siteIds, remove) {
    const { links, sensors } = secretsKnownTo(store.getState(), userId, siteIds);
    await remove();
    if (links.length + sensors.length > 0) setKnown({ displayName, links, sensors });
  }

  return { known, removing, dismiss: () => setKnown(null) };
}
