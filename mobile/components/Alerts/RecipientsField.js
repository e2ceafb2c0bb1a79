import { MAX_RECIPIENTS } from '../../../domain/limits.js';
import { TextField } from '../Form/index.js';
import { Button, Card, IconButton, Inline, ListItem, Text } from '../ui/index.js';

/** The recipients of a `useRuleForm`: typed addresses, or the site's members at a tap. */
export function RecipientsField({ form, audience: { members, optedOut, undeliverable } }) {
  const { recipients } = form.values;
  const typed = form.field('newRecipient');
  const addTyped = () => form.addRecipient(typed.value);
  const offered = members.filter(({ email }) => !recipients.includes(email));

  function noteOn(address) {
    if (undeliverable.has(address)) return 'Undeliverable: its mail server refused the last mail';
    if (optedOut.has(address)) return 'Opted out: gets no mail';
    return members.find(({ email }) => email === address)?.displayName;
  }

  return (
    <Card title={`Recipients (${recipients.length} of ${MAX_RECIPIENTS})`}>
      {recipients.length === 0 && <Text variant="caption">With no recipient, the mail goes to the site’s owner.</Text>}
      {recipients.map((address) => (
        <ListItem
          key={address}
          icon="mail-outline"
          tone={optedOut.has(address) || undeliverable.has(address) ? 'warning' : undefined}
          title={address}
          subtitle={noteOn(address)}
          right={
            <IconButton
              icon="close"
              tone="secondary"
              label={`Remove ${address}`}
              onPress={() => form.removeRecipient(address)}
            />
          }
        />
      ))}
      <TextField
        label="E-mail address"
        kind="email"
        submitBehavior="submit"
        onSubmitEditing={addTyped}
        after={<Button variant="text" title="Add" label="Add recipient" onPress={addTyped} />}
        {...typed}
        error={form.recipientError ?? typed.error}
      />
      {offered.length > 0 && (
        <Inline>
          {offered.map(({ id, email, displayName }) => (
            <Button
              key={id}
              variant="secondary"
              icon="person-add-outline"
              title={displayName}
              label={`Add ${displayName}`}
              onPress={() => form.addRecipient(email)}
            />
          ))}
        </Inline>
      )}
    </Card>
  );
}
