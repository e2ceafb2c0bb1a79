import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { downsizePhoto } from '../../utils/downsizePhoto.js';
import { prepareCamera } from '../../utils/prepareCamera.js';
import { Button, Inline, Screen, Text } from '../ui/index.js';
import { GaugeOutline } from './GaugeOutline.js';

export function LiveCamera({ gauge, onCapture, onManual, onFail }) {
  const styles = useStyles();
  const container = useRef(null);
  const camera = useRef(null);
  const [ready, setReady] = useState(false);
  const [torch, setTorch] = useState(false);

  async function capture() {
    const { uri } = await camera.current.takePictureAsync({ quality: 0.95, imageType: 'jpg' });
    onCapture(await downsizePhoto(uri));
  }

  const footer = (
    <>
      <Inline>
        <Button
          title={torch ? 'Turn torch off' : 'Turn torch on'}
          icon={torch ? 'flashlight' : 'flashlight-outline'}
          variant="secondary"
          grow
          onPress={() => setTorch(!torch)}
        />
        <Button title="Enter manually" variant="secondary" grow onPress={onManual} />
      </Inline>
      <Button title="Read the gauge" icon="scan-outline" disabled={!ready} onPress={capture} />
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <View ref={container} style={styles.view}>
        <CameraView
          ref={camera}
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          onCameraReady={() => prepareCamera(container.current).then(() => setReady(true), onFail)}
          onMountError={onFail}
        />
        <GaugeOutline />
        <View style={styles.hint}>
          <Text variant="strong" tone="onFill" numberOfLines={1} style={styles.centred}>
            {gauge.label}
          </Text>
          <Text variant="caption" tone="onFill" style={styles.centred}>
            Fill the outline, from straight in front of the pointer.
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  view: { flex: 1, overflow: 'hidden', alignItems: 'center', backgroundColor: colors.neutralFill },
  hint: {
    margin: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    maxWidth: '92%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.scrim,
  },
  centred: { textAlign: 'center' },
}));
