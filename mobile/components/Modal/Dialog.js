import { Modal, ScrollView, View } from 'react-native';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { Button } from '../ui/Button.js';
import { Inline } from '../ui/layout.js';
import { Text } from '../ui/Text.js';

export function Dialog({ title, message, options, cancelTitle = 'Cancel', answer }) {
  const styles = useStyles();
  const dismiss = () => answer(null);
  const cancel = (
    <Button grow variant={options.length > 0 ? 'neutral' : 'primary'} title={cancelTitle} onPress={dismiss} />
  );
  const choices = options.map(({ value, ...button }) => (
    <Button grow key={button.title} {...button} onPress={() => answer(value)} />
  ));
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={dismiss}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          {message ? <Text>{message}</Text> : null}
          {options.length > 1 ? (
            <View style={styles.buttons}>
              {choices}
              {cancel}
            </View>
          ) : (
            <Inline style={styles.buttons}>
              {cancel}
              {choices}
            </Inline>
          )}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl, backgroundColor: colors.scrim },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 420, borderRadius: RADIUS.sheet, backgroundColor: colors.card },
  content: { gap: SPACE.md, padding: SPACE.xl },
  buttons: { gap: SPACE.sm, marginTop: SPACE.sm },
}));
