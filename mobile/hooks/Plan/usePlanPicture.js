import { useState } from 'react';
import { useSelector } from 'react-redux';
import { fileIdOf } from '../../../domain/sync/entities.js';
import { usePhotoSource } from '../Photo/usePhotoSource.js';

/**
 * A plan's picture: its `image`, as the props of an Image, and its `aspect`. A page of a PDF is `undrawn` until the
 * server has it.
 */
export function usePlanPicture(plan) {
  const fileId = fileIdOf(plan);
  const isOnServer = useSelector(({ records }) => fileIdOf(records.entities.plan?.[plan.id] ?? {}) === fileId);
  const undrawn = Boolean(plan.page) && !isOnServer;
  const { source, error } = usePhotoSource(undrawn ? null : fileId);

  // Only the server's record has a size.
  const [loadedAspect, setLoadedAspect] = useState(1);
  const onLoad = isOnServer ? undefined : ({ source: { width, height } }) => setLoadedAspect(width / height);
  return {
    image: source && { source, onLoad, contentFit: 'fill', accessibilityLabel: `Plan of ${plan.name}` },
    aspect: isOnServer ? plan.width / plan.height : loadedAspect,
    undrawn,
    error,
  };
}
