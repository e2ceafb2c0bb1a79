import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWhereabouts } from '../../hooks/Plan/useWhereabouts.js';
import { useWhereaboutsForm } from '../../hooks/Plan/useWhereaboutsForm.js';
import { useActor } from '../../hooks/Sharing/useActor.js';
import { Field, FormFooter, TextField } from '../Form/index.js';
import { Sheet } from '../Modal/Sheet.js';
import { Button, Card, Inline, ListItem } from '../ui/index.js';
import { PhotoTile, Whereabouts } from './Whereabouts.js';

export const DIRECTIONS = {
  label: 'Directions',
  placeholder: 'e.g. Behind the boiler, at knee height',
  hint: 'Only the team sees this.',
};

/** Says how to find a gauge or a point, and lets an engineer change that. */
export function WhereaboutsCard({ of }) {
  const navigation = useNavigation();
  const { mayManage } = useActor(of.siteId);
  const whereabouts = useWhereabouts(of);
  const [editing, setEditing] = useState(false);
  const { plan, isKnown } = whereabouts;
  const mayEdit = mayManage && of.status !== 'archived';
  if (!isKnown && !mayEdit) return null;

  const place = () => navigation.navigate('PlanPins', { siteId: of.siteId, planId: plan?.id, selectedId: of.id });
  return (
    <Card title="How to find it">
      <Whereabouts of={of} />
      {mayEdit && (
        <>
          <ListItem icon="camera-outline" title="Location photo and directions" onPress={() => setEditing(true)} />
          <ListItem icon="location-outline" title={plan ? 'Move its pin' : 'Pin it on a plan'} onPress={place} />
        </>
      )}
      {editing && <WhereaboutsSheet whereabouts={whereabouts} onClose={() => setEditing(false)} />}
    </Card>
  );
}

function WhereaboutsSheet({ whereabouts, onClose }) {
  const form = useWhereaboutsForm(whereabouts, onClose);
  const { photo } = form.values;
  return (
    <Sheet title="How to find it" onClose={form.cancel} footer={<FormFooter form={form} onCancel={form.cancel} />}>
      <Field label="Location photo" hint="Stand back, so that a stranger would know the spot. Only the team sees it.">
        {photo && <PhotoTile title="Location" label="Open this photo" photo={photo} />}
        <Inline>
          <Button grow variant="secondary" icon="camera-outline" title="Take photo" onPress={form.take} />
          <Button grow variant="secondary" icon="images-outline" title="Choose photo" onPress={form.choose} />
          {photo && <Button grow variant="dangerText" title="Remove photo" onPress={() => form.set({ photo: null })} />}
        </Inline>
      </Field>
      <TextField {...DIRECTIONS} {...form.field('directions')} />
    </Sheet>
  );
}
