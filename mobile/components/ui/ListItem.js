import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/ui/useAction.js';
import { SPACE, TOUCH } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Beside } from './layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A line of a menu or of a short list, inside a card or a sheet. With `onPress` it ends in a chevron. */
export function ListItem({ icon, title, subtitle, tone, right, room, onPress, chevron = Boolean(onPress) }) {
  const [press] = useAction(onPress);
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={styles.item} {...(onPress && { onPress: press })}>
      {icon ? <Icon name={icon} tone={tone} /> : null}
      <Beside aside={right} room={room} style={styles.texts}>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Beside>
      {chevron && <Icon name="chevron-forward" tone="placeholder" size={18} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1 },
});
