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
  glare: { title: 'Glare hides the scale', advice: 'Turn the torch off, or move a little to one side.' },
  'scale-hidden': {
    title: 'Part of the scale is missing',
    advice: 'Every line from 0 to 30 must be in the picture, clean and uncovered.',
  },
  'vernier-hidden': {
    title: 'The sliding scale was not found',
    advice: 'The pointer and the 11 lines beside it must be clean and uncovered.',
  },
  'several-gauges': { title: 'More than one gauge', advice: 'Move closer, so that only this gauge is in the picture.' },
  unclear: {
    title: 'The lines are not clear enough',
    advice: 'Face the gauge squarely, in even light, and hold the phone still.',
  },
};
