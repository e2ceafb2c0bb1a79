import * as DocumentPicker from 'expo-document-picker';
import { useMemo } from 'react';
import { mayManage, siteRoleOf } from '../../../domain/roles.js';
import { useSession } from '../Account/useSession.js';
import { useInvites } from '../Sharing/useInvites.js';
import { useRecords } from '../Sync/useRecords.js';
import { useServer } from '../Sync/useServer.js';
import { useServerQuery } from '../Sync/useServerQuery.js';

/** The user's organisations, as last seen. `refreshKey` fetches them again, as does gaining or losing one's sites. */
export function useOrganisations(refreshKey) {
  const { call } = useServer();
  const held = new Set(
    useRecords('site')
      .map(({ organisationId }) => organisationId)
      .filter(Boolean),
  ).size;
  const { data, error, refresh } = useServerQuery('/organisations', { refreshKey: [refreshKey, held] });
  const organisations = data?.organisations ?? [];
  return {
    organisations,
    /** Those to which the user may add sites. */
    open: organisations.filter(({ role }) => mayManage(siteRoleOf(role))),
    /** An older server has none. */
    supported: error?.status !== 404,
    create: (fields) => call('POST', '/organisations', fields, { sync: false }).finally(refresh),
  };
}

/** One organisation with its staff and sites, and all that can be done to it. Each action needs a connection. */
export function useOrganisation(id) {
  const { call, upload } = useServer();
  const { user } = useSession();
  const path = `/organisations/${id}`;
  // Someone who joins or leaves shows first as members of its sites.
  const memberCount = useRecords('member').length;
  const { data, error, loading, refresh } = useServerQuery(path, { refreshKey: memberCount });
  const organisation = error?.status === 404 ? null : data;
  const role = organisation?.members.find(({ userId }) => userId === user.id)?.role;
  const allSites = useRecords('site');
  const change = (method, part, body, options) => call(method, path + part, body, options).finally(refresh);

  async function chooseLogo() {
    // As a file and not as a photo, which would be made a JPEG and lose a clear background.
    const { assets } = await DocumentPicker.getDocumentAsync({
      type: ['image/png', 'image/jpeg', 'image/webp'],
      base64: false,
    });
    if (!assets) return;
    const [{ uri, name, mimeType }] = assets;
    await upload(`${path}/logo`, { file: { uri, name, type: mimeType }, sync: false }).finally(refresh);
  }

  return {
    ...{ organisation, error, loading, refresh, userId: user.id },
    isAdmin: role === 'admin',
    mayAddSites: mayManage(siteRoleOf(role)),
    sites: useMemo(() => allSites.filter(({ organisationId }) => organisationId === id), [allSites, id]),
    invites: useInvites(role === 'admin' ? path : null, organisation?.members.length),
    rename: (fields) => change('PATCH', '', fields),
    chooseLogo,
    removeLogo: () => change('DELETE', '/logo'),
    moveIn: (siteIds) => change('POST', '/sites', { siteIds }),
    setRole: (userId, newRole) => change('PATCH', `/members/${userId}`, { role: newRole }),
    confirm: (userId) => change('POST', `/members/${userId}/confirm`),
    remove: (userId, assignTo) => change('DELETE', `/members/${userId}`, undefined, { params: { assignTo } }),
    close: () => call('DELETE', path),
  };
}
