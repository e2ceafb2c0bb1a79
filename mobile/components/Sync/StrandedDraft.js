import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StuckCard } from './ChangeCard.js';
import { OtherGaugeSheet, OtherSiteSheet } from './MoveSheets.js';

/** The forms for a new record that can be taken elsewhere, with the key of their drafts. */
const MOVABLE = [
  { keyOf: ({ gaugeId }) => `reading:${gaugeId}:new`, parent: 'gauge', Sheet: OtherGaugeSheet, screen: 'ReadingForm' },
  { keyOf: ({ siteId }) => `gauge:${siteId}:new`, parent: 'site', Sheet: OtherSiteSheet, screen: 'GaugeForm' },
];

/** What was typed into a form that can no longer be opened. `stranded` is `useStrandedDrafts()`. */
export function StrandedDraft({ draft, stranded }) {
  const navigation = useNavigation();
  const [movingKey, setMovingKey] = useState(null);
  const form = MOVABLE.find(({ keyOf }) => keyOf(draft) === draft.key);

  async function moveTo(id) {
    const parentField = `${form.parent}Id`;
    await stranded.move(draft, draft[parentField], id);
    navigation.navigate(form.screen, { [parentField]: id });
  }

  return (
    <>
      <StuckCard
        item={{ ...draft, title: `Unsaved entries for ${draft.label ?? draft.siteName}`, fields: draft.values }}
        actions={[form && { title: `Save to another ${form.parent}`, onPress: () => setMovingKey(draft.key) }]}
        onDiscard={() => stranded.discard(draft)}
      />
      {movingKey === draft.key && (
        <form.Sheet item={draft} saveTitle="Open the form" onMove={moveTo} onClose={() => setMovingKey(null)} />
      )}
    </>
  );
}
