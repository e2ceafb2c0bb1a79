import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { LIGHT } from '../../../domain/palette.js';
import { usePlanPicture } from '../../hooks/Plan/usePlanPicture.js';
import { useWhereabouts } from '../../hooks/Plan/useWhereabouts.js';
import { RADIUS, themed, THUMBNAIL } from '../../styles/theme.js';
import { PhotoImage } from '../Photo/PhotoImage.js';
import { PhotoViewer } from '../Photo/PhotoViewer.js';
import { Icon, Inline, Stack, Text, Touchable } from '../ui/index.js';

/** The location photo of a gauge or a point, its place on the plan and its directions. Children are further tiles. */
export function Whereabouts({ of, children }) {
  const navigation = useNavigation();
  const { photo, plan, pin, directions, isKnown } = useWhereabouts(of);
  if (!isKnown && !children) return null;
  return (
    <Stack gap="sm">
      <Inline>
        {photo && <PhotoTile title="Location" label="Open the location photo" photo={photo} />}
        {plan && (
          <Tile
            title={plan.name}
            label={`Show on ${plan.name}`}
            onPress={() => navigation.navigate('Plans', { siteId: of.siteId, selectedId: of.id })}
          >
            <PlanDetail plan={plan} pin={pin} />
          </Tile>
        )}
        {children}
      </Inline>
      {directions ? <Text>{directions}</Text> : null}
    </Stack>
  );
}

function Tile({ title, label, onPress, children }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
      {children}
      <Text variant="small" tone="onFill" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** A photo under its `title`, which opens to zoom. */
export function PhotoTile({ photo, ...tile }) {
  const [opened, setOpened] = useState(false);
  return (
    <>
      <Tile {...tile} onPress={() => setOpened(true)}>
        <PhotoImage thumb photo={photo} style={useStyles().photo} />
      </Tile>
      {opened && <PhotoViewer photos={[photo]} index={0} onClose={() => setOpened(false)} />}
    </>
  );
}

const DOT = 18;
/** A tile shows about a third of the plan's longer side: enough to know the room. */
const DETAIL = 3 * THUMBNAIL;

function PlanDetail({ plan, pin }) {
  const styles = useStyles();
  const { image, aspect } = usePlanPicture(plan);
  if (!image) return <Icon name="map-outline" tone="secondary" size={28} />;
  const [width, height] = [DETAIL * Math.min(1, aspect), DETAIL / Math.max(1, aspect)];
  const place = { width, height, left: THUMBNAIL / 2 - pin.x * width, top: THUMBNAIL / 2 - pin.y * height };
  return (
    <>
      <Image {...image} style={[styles.plan, place]} />
      <View style={styles.dot} />
    </>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    width: THUMBNAIL,
    height: THUMBNAIL,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.neutralTint,
    boxShadow: `0 0 0 1px ${colors.divider}`,
  },
  title: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: LIGHT.ink,
  },
  photo: { width: THUMBNAIL, height: THUMBNAIL },
  plan: { position: 'absolute', backgroundColor: LIGHT.card },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: RADIUS.round,
    borderWidth: 3,
    borderColor: LIGHT.card,
    backgroundColor: LIGHT.accent,
    boxShadow: `0 0 0 2px ${LIGHT.accent}`,
  },
}));
