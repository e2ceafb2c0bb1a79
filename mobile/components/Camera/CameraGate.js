import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useWebApp } from '../../hooks/Device/useWebApp.js';
import { Button, EmptyState, Loading, Screen } from '../ui/index.js';

const IN_BROWSER = Platform.OS === 'web';
const HOW_TO_ALLOW = IN_BROWSER
  ? "Allow it in the browser's settings for this site"
  : "Allow it in the phone's settings";

/** Renders `children(onFail)` once the camera may be used, or the reason why not. `name` and `does` say what needs it. */
export function CameraGate({ name, does, onManual, children }) {
  const [permission, requestPermission] = useCameraPermissions({ request: true });
  const [failed, setFailed] = useState(false);
  const { secure } = useWebApp();

  if (!secure) {
    const message = 'A browser gives the live camera only to an https:// address. Type the value yourself.';
    return <NoCamera title={`${name} needs HTTPS`} message={message} onManual={onManual} />;
  }
  if (!permission) {
    return (
      <Screen footer={<Button title="Enter manually" variant="secondary" onPress={onManual} />}>
        <Loading message="Asking for the camera…" />
      </Screen>
    );
  }
  if (!permission.granted) {
    const message = `${name} ${does}, so it needs the camera. ${HOW_TO_ALLOW}, or type the value yourself.`;
    return (
      <NoCamera title="Camera access is off" message={message} onManual={onManual}>
        {!IN_BROWSER && <Button title="Open settings" variant="secondary" onPress={() => Linking.openSettings()} />}
        <Button title="Try again" variant="secondary" onPress={requestPermission} />
      </NoCamera>
    );
  }
  if (failed) {
    const message = 'Another app may be using it. Close that app and try again, or type the value yourself.';
    return (
      <NoCamera title="The camera did not start" message={message} onManual={onManual}>
        <Button title="Try again" variant="secondary" onPress={() => setFailed(false)} />
      </NoCamera>
    );
  }
  return children(() => setFailed(true));
}

/** Says why the camera cannot be used, and offers manual entry. `children` are buttons that may put it right. */
export function NoCamera({ title, message, onManual, children }) {
  return (
    <Screen footer={<Button title="Enter manually" icon="keypad-outline" onPress={onManual} />}>
      <EmptyState icon="videocam-off-outline" title={title} message={message} />
      {children}
    </Screen>
  );
}
