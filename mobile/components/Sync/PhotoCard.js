import { PhotoStrip } from '../Photo/PhotoStrip.js';
import { Banner, Button, Card, Chip, Inline, ListItem } from '../ui/index.js';

const titleOf = (photo) => (photo.gaugeLabel ? `Photo of ${photo.gaugeLabel}` : 'Photo');

export function WaitingPhoto({ photo }) {
  return (
    <Card>
      <ListItem
        title={titleOf(photo)}
        subtitle="Sent after its reading"
        right={<Chip tone="warning" label="waiting" />}
      />
    </Card>
  );
}

export function FailedPhoto({ photo, onRetry, onDiscard }) {
  return (
    <Card title={titleOf(photo)}>
      <Banner tone="danger" message={photo.error?.message ?? photo.error} />
      <PhotoStrip photos={[photo]} />
      <Inline>
        <Button grow variant="secondary" title="Retry" onPress={onRetry} />
        <Button grow variant="dangerText" title="Discard" onPress={onDiscard} />
      </Inline>
    </Card>
  );
}
