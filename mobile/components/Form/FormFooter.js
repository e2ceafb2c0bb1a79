import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme.js';
import { Banner } from '../ui/Banner.js';
import { Button } from '../ui/Button.js';

/** Why the form was not saved, if it was not, over Cancel and Save. Children stand between the two. */
export function FormFooter({ form, saveTitle = 'Save', onCancel, children }) {
  return (
    <View style={styles.footer}>
      {form.message ? <Banner tone="danger" message={form.message} /> : null}
      {children}
      <View style={styles.buttons}>
        {onCancel && <Button variant="neutral" title="Cancel" onPress={onCancel} style={styles.button} />}
        <Button title={saveTitle} busy={form.busy} onPress={() => void form.submit()} style={styles.button} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  button: { flexGrow: 1, minWidth: '47%' },
});
