import { Button, EmptyState, Screen } from '../ui/index.js';

/** Says why the camera cannot be used, and offers manual entry. `children` are buttons that may put it right. */
export function NoCamera({ title, message, onManual, children }) {
  return (
    <Screen footer={<Button title="Enter manually" icon="keypad-outline" onPress={onManual} />}>
      <EmptyState icon="videocam-off-outline" title={title} message={message} />
      {children}
    </Screen>
  );
}
