import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useLinks } from '../../hooks/Sharing/useLinks.js';
import { Button, Text } from '../ui/index.js';
import { LinkAddress } from './LinkAddress.js';

export const LINK_KINDS = {
  view: {
    name: 'View link',
    icon: 'eye-outline',
    grants: "Anyone who has it sees this site's approved readings, comments and photos, without names or replies.",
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

  async function revoke() {
    const message = 'It stops working at once, for everyone who has it. This cannot be undone.';
    if (!(await confirm({ title: 'Revoke this link?', message, confirmTitle: 'Revoke', destructive: true }))) return;
    await links.revoke(link);
    onClose();
  }

  return (
    <>
      <Text>{LINK_KINDS[link.kind].grants}</Text>
      {link.paused ? (
        <Button title="Confirm this link" onPress={() => links.confirm(link)} />
      ) : (
        <LinkAddress url={link.url} />
      )}
      <Button variant="dangerText" title="Revoke link" onPress={revoke} />
    </>
  );
}
