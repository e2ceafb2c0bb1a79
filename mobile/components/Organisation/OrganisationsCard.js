import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as newId } from 'uuid';
import { useOrganisations } from '../../hooks/Organisation/useOrganisations.js';
import { Button, Card, Chip, ListItem, Text } from '../ui/index.js';
import { NameSheet } from './NameSheet.js';

export function OrganisationsCard() {
  const navigation = useNavigation();
  const { organisations, supported, create } = useOrganisations(useIsFocused());
  // The id is made as the sheet opens, so that trying again after a lost reply makes no second organisation.
  const [foundingId, setFoundingId] = useState(null);
  const open = ({ id }) => navigation.navigate('Organisation', { organisationId: id });
  const hasOne = organisations.length > 0;
  if (!supported) return null;
  return (
    <Card title="Organisation">
      {organisations.map((organisation) => (
        <ListItem
          key={organisation.id}
          icon="briefcase-outline"
          title={organisation.name}
          right={<Chip tone="accent" label={organisation.role} />}
          onPress={() => open(organisation)}
        />
      ))}
      {!hasOne && (
        <Text tone="secondary">For a firm: one staff list for all its sites, and its logo on links and reports.</Text>
      )}
      <Button
        variant={hasOne ? 'text' : 'secondary'}
        title={hasOne ? 'Set up another' : 'Set up an organisation'}
        onPress={() => setFoundingId(newId())}
      />
      {foundingId && (
        <NameSheet
          title="New organisation"
          saveTitle="Create"
          onSave={(fields) => create({ ...fields, id: foundingId }).then(open)}
          onClose={() => setFoundingId(null)}
        />
      )}
    </Card>
  );
}
