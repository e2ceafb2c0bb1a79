import { View } from 'react-native';
import { FormScreen } from '../Form/index.js';
import { Button, Text } from '../ui/index.js';

/** The screen for reading a gauge or a point, with its place in the round. `stop` is from `useStop`. */
export function RoundForm({ form, stop: { label, caption, next }, children }) {
  const onward = next && (
    <Button
      variant="secondary"
      icon="play-skip-forward-outline"
      title="Save and next gauge"
      onPress={() => void form.submit('next')}
    />
  );
  return (
    <FormScreen form={form} footer={onward}>
      <View>
        <Text variant="heading">{label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      {children}
    </FormScreen>
  );
}
