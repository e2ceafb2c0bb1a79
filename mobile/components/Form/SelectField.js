import { useState } from 'react';
import { View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT, RADIUS, SHADOW, SPACE, themed, TOUCH, useColors } from '../../styles/theme.js';
import { matcher } from '../../utils/search.js';
import { Icon } from '../ui/Icon.js';
import { SearchBox } from '../ui/SearchBox.js';
import { Text } from '../ui/Text.js';
import { Field, useBoxStyles } from './Field.js';

const SEARCH_FROM = 9;

/** A dropdown of `options` (`{value, label, note?}`), searchable when they are many. */
export function SelectField({ label, options, value, onChange, error, hint, placeholder = 'Choose…', disabled }) {
  const styles = useStyles();
  const box = useBoxStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const many = options.length >= SEARCH_FROM;
  // The dropdown takes an option whose value is null for no choice, so that one is shown as its placeholder.
  const chosen = options.find((option) => option.value === value);
  return (
    <Field label={label} error={error} hint={hint}>
      <Dropdown
        accessibilityLabel={label}
        data={options}
        labelField="label"
        valueField="value"
        value={chosen ?? null}
        onChange={(option) => onChange(option.value)}
        placeholder={chosen?.label ?? placeholder}
        disable={disabled}
        autoScroll={false}
        inverted={false}
        search={many}
        mode={many ? 'modal' : 'default'}
        backgroundColor={many ? colors.scrim : undefined}
        searchQuery={(query, text) => matcher(query)(text)}
        renderInputSearch={(onSearch) => <OptionSearch onSearch={onSearch} />}
        renderRightIcon={() => (
          <View style={styles.chevron}>
            <Icon name="chevron-down" tone="secondary" size={18} />
          </View>
        )}
        renderItem={(option) => (
          <View style={styles.option}>
            <Text>{option.label}</Text>
            {option.note ? <Text variant="caption">{option.note}</Text> : null}
          </View>
        )}
        fontFamily={FONT.regular}
        activeColor={colors.accentTint}
        style={[box.box, styles.dropdown, error && box.invalid]}
        selectedTextStyle={[box.text, styles.choice]}
        placeholderStyle={[box.text, styles.choice, !chosen && box.placeholder]}
        containerStyle={[styles.menu, many && { marginTop: insets.top, marginBottom: insets.bottom }]}
      />
    </Field>
  );
}

function OptionSearch({ onSearch }) {
  const [query, setQuery] = useState('');
  function search(text) {
    setQuery(text);
    onSearch(text);
  }
  return (
    <View style={useStyles().option}>
      <SearchBox label="Search the choices" value={query} onChange={search} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  dropdown: { flexDirection: 'column', alignItems: 'stretch' },
  // Only the dropdown's inner row takes touches, so its parts carry the height and the padding.
  choice: { paddingLeft: SPACE.md },
  chevron: { height: TOUCH, justifyContent: 'center', paddingHorizontal: SPACE.md },
  menu: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
    boxShadow: SHADOW.floating,
  },
  option: { minHeight: TOUCH, justifyContent: 'center', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
}));
