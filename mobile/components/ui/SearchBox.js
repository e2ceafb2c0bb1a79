import { TextInput, View } from 'react-native';
import { RADIUS, SPACE, themed, TOUCH, TYPE, useColors } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';

export function SearchBox({ label, value, onChange, onSubmit, autoFocus }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.icon}>
        <Icon name="search" tone="placeholder" size={20} />
      </View>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().placeholder}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          tone="placeholder"
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  box: { justifyContent: 'center' },
  icon: { position: 'absolute', left: SPACE.md, zIndex: 1, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
  input: {
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    minHeight: TOUCH,
    paddingLeft: 40,
    paddingRight: TOUCH,
    color: colors.ink,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
}));
