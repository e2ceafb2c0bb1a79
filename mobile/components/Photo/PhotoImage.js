import { Image } from 'expo-image';
import { ActivityIndicator, View } from 'react-native';
import { usePhotoSource } from '../../hooks/Photo/usePhotoSource.js';
import { themed } from '../../styles/theme.js';
import { Icon } from '../ui/Icon.js';

/** A photo that has a `uri` of its own, as in a form, or else a stored one by its `id`. */
export function PhotoImage({ photo, ...props }) {
  return photo.uri ? <Picture source={{ uri: photo.uri }} {...props} /> : <StoredPicture id={photo.id} {...props} />;
}

function StoredPicture({ id, ...props }) {
  const styles = useStyles();
  const { source, error } = usePhotoSource(id, { thumb: props.thumb });
  if (source) return <Picture source={source} {...props} />;
  return (
    <View style={[styles.missing, props.style]}>
      {error ? (
        <Icon name="cloud-offline-outline" tone="secondary" />
      ) : (
        <ActivityIndicator aria-label="Loading the photo" />
      )}
    </View>
  );
}

function Picture({ source, thumb, style }) {
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      contentFit={thumb ? 'cover' : 'contain'}
      accessibilityLabel="Photo"
      style={style}
    />
  );
}

const useStyles = themed((colors) => ({
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.neutralTint },
}));
