import { useState } from 'react';
import { UNCONFIRMED_MAILS_A_DAY } from '../../../domain/limits.js';
import { INVITE_DAYS } from '../../../domain/links.js';
import { staffInviteSchema } from '../../../domain/schemas/organisations.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { checkWith, useForm } from '../../hooks/Form/useForm.js';
import { useServerConfig } from '../../hooks/Sync/useServer.js';
import { blankToNull } from '../../utils/records.js';
import { roleOptions, whatRoleGrants } from '../../utils/roleWords.js';
import { ChoiceField, FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Banner, Button, Text } from '../ui/index.js';
import { LinkAddress } from './LinkAddress.js';

const check = ({ email, role }) => checkWith(staffInviteSchema)({ email: blankToNull(email), role });

/** `scope` says what the invitation opens, and `roles` are those that it can give. */
export function InviteSheet({ title, scope, roles, usualRole = 'member', onInvite, onClose }) {
  const [made, setMade] = useState(null);
  const form = useForm({
    initial: { email: '', role: usualRole },
    check,
    onSubmit: async (fields) => setMade(await onInvite(fields)),
  });
  const footer = made ? (
    <Button variant="secondary" title="Done" onPress={onClose} />
  ) : (
    <FormFooter form={form} saveTitle={form.values.email.trim() ? 'Invite' : 'Make a link'} onCancel={onClose} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {made ? (
        <Invitation invite={made} />
      ) : (
        <>
          <Text>{scope}</Text>
          <TextField
            label="E-mail"
            kind="email"
            autoComplete="off"
            hint="Leave it blank for a link that you pass on yourself."
            onSubmitEditing={() => form.submit()}
            {...form.field('email')}
          />
          <ChoiceField
            label="Role"
            options={roleOptions(roles)}
            hint={whatRoleGrants(form.values.role)}
            {...form.field('role')}
          />
        </>
      )}
    </Sheet>
  );
}

function Invitation({ invite: { email, mailed, url } }) {
  const config = useServerConfig();
  const { user } = useSession();
  const sendsNoMail = config.known && !config.mail;
  const cause = sendsNoMail
    ? 'This server sends no mail.'
    : user.emailConfirmed
      ? 'Too many invitations were mailed in the last hour.'
      : `Until you confirm your address, you can mail others ${UNCONFIRMED_MAILS_A_DAY} times a day.`;
  return (
    <>
      {email &&
        (mailed && !sendsNoMail ? (
          <Banner tone="success" message={`The invitation is on its way to ${email}.`} />
        ) : (
          <Banner tone="warning" message={`${cause} Send this link to ${email} yourself.`} />
        ))}
      <Text>This link lets one person join, within {INVITE_DAYS} days. It is shown only now.</Text>
      <LinkAddress url={url} />
    </>
  );
}
