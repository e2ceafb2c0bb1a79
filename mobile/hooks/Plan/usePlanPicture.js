import { useState } from 'react';
import { useSelector } from 'react-redux';
import { fileIdOf } from '../../../domain/sync/entities.js';
import { usePhotoSource } from '../Photo/usePhotoSource.js';

/**
 * A plan's picture: its `image`, as the props of an Image, and its `aspect`. A page of a PDF is `undrawn` until the
 * server has it, and any picture that it replaces serves until then.
 */
export function usePlanPicture(plan) {
  const stored = useSelector(({ records }) => records.entities.plan?.[plan.id]);
  const isUnsent = !stored || fileIdOf(stored) !== fileIdOf(plan);
  const undrawn = isUnsent && Boolean(plan.page);
  const isOwnFile = isUnsent && !undrawn;
  const { source, error } = usePhotoSource(isOwnFile ? fileIdOf(plan) : stored && fileIdOf(stored));

  // Only the server's record has a size.
  const [loadedAspect, setLoadedAspect] = useState(1);
  const onLoad = isOwnFile ? ({ source: { width, height } }) => setLoadedAspect(width / height) : undefined;
  return {
    image: source && { source, onLoad, contentFit: 'fill', accessibilityLabel: `Plan of ${plan.name}` },
    aspect: isOwnFile ? loadedAspect : stored?.width / stored?.height,
    undrawn,
    error,
  };
}
