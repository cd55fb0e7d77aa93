import { useState } from 'react';
import { formatCount } from '../../ui/formatUnits.js';
import { useRuntime } from '../../ui/runtimeContext.js';
import { useAction } from '../../ui/useAction.js';
import { MAX_PHOTO_COUNT } from '../postSchema.js';
import { pickPostPhotos } from '../services/pickPostPhotos.js';

function describeSkippedPhotos({ unreadableCount, excessCount }) {
  if (unreadableCount > 0) {
    return `${formatCount(unreadableCount, 'photo')} could not be read. Try a different one.`;
  }
  return excessCount > 0
    ? `A post holds ${MAX_PHOTO_COUNT} photos, so the rest were left out.`
    : null;
}

/** Adds chosen photos to `photos` through `onChange`. `message` explains any that were skipped. */
export function usePhotoSelection(photos, onChange) {
  const { platform } = useRuntime();
  const [message, setMessage] = useState(null);
  const [addPhotos, isAdding] = useAction(async () => {
    const result = await pickPostPhotos(platform, MAX_PHOTO_COUNT - photos.length);
    setMessage(describeSkippedPhotos(result));
    if (result.photos.length > 0) onChange([...photos, ...result.photos]);
  }, 'Those photos could not be opened. Try different ones.');

  function removePhoto(photoId) {
    setMessage(null);
    onChange(photos.filter(({ id }) => id !== photoId));
  }

  return { addPhotos, removePhoto, isAdding, message };
}
