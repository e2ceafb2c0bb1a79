import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraGate } from '../../components/Camera/CameraGate.js';
import { Banner, Button, Screen, Text } from '../../components/ui/index.js';
import { useLabelScan } from '../../hooks/Visit/useLabelScan.js';
import { RADIUS, themed } from '../../styles/theme.js';

const QR_ONLY = { barcodeTypes: ['qr'] };

export function ScanScreen({ navigation }) {
  return (
    <CameraGate name="Scanning" does="reads the QR label beside a gauge" onManual={navigation.goBack}>
      {(onFail) => <Scanner onFail={onFail} />}
    </CameraGate>
  );
}

function Scanner({ onFail }) {
  const styles = useStyles();
  const { onScanned, problem } = useLabelScan();
  const [torch, setTorch] = useState(false);
  const footer = (
    <>
      {problem ? (
        <Banner tone="danger" message={problem} />
      ) : (
        <Text>Point the camera at the label beside a gauge.</Text>
      )}
      <Button
        variant="secondary"
        icon="flashlight-outline"
        title={`Turn torch ${torch ? 'off' : 'on'}`}
        onPress={() => setTorch(!torch)}
      />
    </>
  );
  return (
    <Screen scroll={false} footer={footer}>
      <View style={styles.view}>
        {onScanned && (
          <CameraView
            style={StyleSheet.absoluteFill}
            facing="back"
            enableTorch={torch}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={onScanned}
            onMountError={onFail}
          />
        )}
        <View style={styles.target} />
      </View>
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.neutralFill },
  target: { width: 220, height: 220, borderWidth: 3, borderColor: colors.onFill, borderRadius: RADIUS.sheet },
}));
