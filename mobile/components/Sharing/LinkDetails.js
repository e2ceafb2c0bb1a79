import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useLinks } from '../../hooks/Sharing/useLinks.js';
import { Button, Inline, Text } from '../ui/index.js';
import { LinkAddress } from './LinkAddress.js';

export const LINK_KINDS = {
  view: {
    name: 'View link',
    icon: 'eye-outline',
    grants:
      "Anyone who has it sees this site's approved readings, comments, photos, plans, limits and shared diary, without names or replies.",
  },
  contribute: {
    name: 'Guest link',
    icon: 'camera-outline',
    grants: 'Anyone who has it can send a reading and a photo of one gauge for your approval, and sees only its label.',
  },
};

export const linkTitle = ({ note, kind }) => note ?? LINK_KINDS[kind].name;

/** What a link grants, its address, and its revocation, for a sheet. */
export function LinkDetails({ link, onClose }) {
  const { confirm } = useDialog();
  const links = useLinks(link.siteId);
  const { url } = links.links.find(({ id }) => id === link.id) ?? link;

  async function revoke() {
    const message = 'It stops working at once, for everyone who has it. This cannot be undone.';
    if (!(await confirm({ title: 'Revoke this link?', message, confirmTitle: 'Revoke', destructive: true }))) return;
    await links.revoke(link);
    onClose();
  }

  async function replace() {
    const message = 'The present address stops working at once. Send the new one to those who should still have it.';
    const question = { title: 'Give this link a new address?', message, confirmTitle: 'Replace', destructive: true };
    if (await confirm(question)) await links.replace([link]);
  }

  return (
    <>
      <Text>{LINK_KINDS[link.kind].grants}</Text>
      {link.paused ? (
        <Button title="Confirm this link" onPress={() => links.confirm(link)} />
      ) : (
        <LinkAddress url={url} />
      )}
      <Inline gap="md">
        <Button grow variant="text" title="New address" onPress={replace} />
        <Button grow variant="dangerText" title="Revoke link" onPress={revoke} />
      </Inline>
    </>
  );
}
