import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { isLoopback } from '../../../domain/links.js';
import { useSession } from '../../hooks/Account/useSession.js';
import { RADIUS } from '../../styles/theme.js';
import { Card, Text } from '../ui/index.js';
import { InstallButton } from './Install.js';

export function PhoneCard() {
  const address = `${useSession().server}/app/`;
  return (
    <Card title="Hairline on a phone">
      {isLoopback(address) ? (
        <Text variant="caption">
          This server’s address works only on this computer. Once it has an https:// address, a code to scan appears
          here.
        </Text>
      ) : (
        <>
          <View role="img" aria-label={`QR code of ${address}`} style={styles.code}>
            <QRCode value={address} size={200} quietZone={24} />
          </View>
          <Text variant="caption" selectable style={styles.centred}>
            Scan this with a phone’s camera to open {address}
          </Text>
        </>
      )}
      <InstallButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADIUS.field, overflow: 'hidden' },
  centred: { textAlign: 'center' },
});
