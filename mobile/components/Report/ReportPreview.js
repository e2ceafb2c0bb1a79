import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SHADOW } from '../../styles/theme.js';
import { plural } from '../../utils/format.js';
import { PhotoImage } from '../Photo/PhotoImage.js';
import { PhotoViewer } from '../Photo/PhotoViewer.js';
import { Banner, Button, Inline, Screen, Text, Touchable } from '../ui/index.js';

/** The pages that the form would issue. It stands in the form's place, and going back returns to the form. */
export function ReportPreview({ form, preview: { pages, pageCount, unprintable }, onMore, onClose }) {
  const navigation = useNavigation();
  const [enlarged, setEnlarged] = useState(null);
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : onClose(),
  );

  const footer = (
    <>
      {form.message && <Banner tone="danger" message={form.message} />}
      <Inline gap="md">
        <Button grow variant="neutral" title="Edit" onPress={onClose} />
        <Button grow title="Issue report" busy={form.busy} onPress={() => void form.submit()} />
      </Inline>
    </>
  );
  return (
    <Screen footer={footer}>
      {unprintable.length > 0 && (
        <Banner
          tone="warning"
          title="Some characters print only as codes"
          message={`A report prints Latin, Greek and Cyrillic. Look at: ${unprintable.map((text) => `“${text}”`).join(', ')}.`}
        />
      )}
      <Text variant="caption">A preview of {plural(pageCount, 'page')}. Touch one to enlarge it.</Text>
      {pages.map((page, index) => (
        <Touchable
          key={index}
          aria-label={`Enlarge page ${index + 1}`}
          onPress={() => setEnlarged(index)}
          style={styles.page}
        >
          <PhotoImage photo={page} style={{ aspectRatio: page.width / page.height }} />
        </Touchable>
      ))}
      {pages.length < pageCount && <Button variant="secondary" title="Show the next pages" onPress={onMore} />}
      {enlarged !== null && (
        <PhotoViewer photos={pages} index={enlarged} onShow={setEnlarged} onClose={() => setEnlarged(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { boxShadow: SHADOW.card } });
