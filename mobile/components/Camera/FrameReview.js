import { Image } from 'expo-image';
import { CAMERA_REFUSALS } from '../../../domain/cameraRead.js';
import { RADIUS, themed } from '../../styles/theme.js';
import { Banner, Button, Inline, ProgressBar, Screen } from '../ui/index.js';
import { ProposedValue } from './ProposedValue.js';

const PHOTO_IS_KEPT = 'Type the value: this photo stays with the reading.';

function bannerOf({ status, result, message }) {
  if (status === 'reading') return { icon: 'hourglass-outline', title: 'Reading the gauge…' };
  if (status === 'failed') return { tone: 'danger', title: 'Not read', message: `${message} ${PHOTO_IS_KEPT}` };
  if (status === 'offline') {
    const why = 'The server reads the gauge, and it cannot be reached.';
    return { tone: 'warning', icon: 'cloud-offline', title: 'No connection', message: `${why} ${PHOTO_IS_KEPT}` };
  }
  // A newer server may know a reason that this app does not.
  const { title, advice } = CAMERA_REFUSALS[result.reason] ?? CAMERA_REFUSALS.unclear;
  return { tone: 'warning', title, message: advice };
}

/** The captured frame, with the value that was read from it or the reason why there is none. */
export function FrameReview({ gauge, attempt, onRetake, onManual, onConfirm }) {
  const styles = useStyles();
  const { status, photo, result } = attempt;
  const retake = { title: 'Retake', icon: 'camera-outline', onPress: onRetake };
  const manual = { title: 'Enter manually', onPress: onManual };
  const confirm = { title: 'Confirm', icon: 'checkmark', onPress: onConfirm };
  const [other, main] = { proposed: [retake, confirm], refused: [manual, retake] }[status] ?? [retake, manual];

  const footer = (
    <Inline>
      <Button {...other} variant="secondary" grow />
      <Button {...main} variant={status === 'reading' ? 'secondary' : 'primary'} grow />
    </Inline>
  );
  return (
    <Screen footer={footer}>
      {status === 'proposed' ? (
        <ProposedValue gauge={gauge} photo={photo} result={result} />
      ) : (
        <Banner {...bannerOf(attempt)}>
          {status === 'reading' && <ProgressBar label="Picture sent" value={attempt.sent} />}
        </Banner>
      )}
      <Image source={photo} contentFit="contain" accessibilityLabel="The captured frame" style={styles.frame} />
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  frame: { flexGrow: 1, minHeight: 160, borderRadius: RADIUS.card, backgroundColor: colors.neutralTint },
}));
