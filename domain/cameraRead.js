/** Below this, a camera read proposes no value. */
export const MIN_CAMERA_CONFIDENCE = 0.8;

/** Why a frame was refused, and what to do about it. The keys are the `reason` that the server sends. */
export const CAMERA_REFUSALS = {
  'no-gauge': {
    title: 'No gauge found',
    advice: 'Move closer, until the gauge fills the outline and its scale is sharp.',
  },
  'too-far': { title: 'Too far away', advice: 'Move closer, until the gauge fills the outline.' },
  blurred: {
    title: 'The picture is blurred',
    advice: 'Hold the phone still, and move back a little if it cannot focus.',
  },
  glare: { title: 'Glare hides the scale', advice: 'Turn the torch off, or move a little up or down.' },
  'scale-hidden': {
    title: 'Part of the scale is missing',
    advice: 'Every line from 0 to 30 must be in the picture, clean and uncovered.',
  },
  'vernier-hidden': {
    title: 'The sliding scale was not found',
    advice: 'The pointer and the 11 lines beside it must be clean and uncovered.',
  },
  'several-gauges': { title: 'More than one gauge', advice: 'Move closer, so that only this gauge is in the picture.' },
  slanted: {
    title: 'The view is slanted',
    advice: 'From one side, the slider seems to shift. Hold the phone straight in front of the pointer.',
  },
  mirrored: {
    title: 'The picture is mirrored',
    advice: 'It would read from the wrong end. Use the back camera, with no mirror.',
  },
  miscounted: {
    title: 'The lines do not match the numbers',
    advice: 'A scratch or dirt may pass for a line. Wipe both ends of each scale, and try again.',
  },
  unclear: {
    title: 'The lines are not clear enough',
    advice: 'Face the gauge squarely, in even light, and hold the phone still.',
  },
};
