// expo-camera leaves a browser at its default of 640 × 480, where the lines of a scale run together.
const FULL_SIZE = { width: { ideal: 2560 }, height: { ideal: 1920 } };
const POLL_MS = 50;

async function untilPlaying(video) {
  while (video.isConnected && video.readyState < video.HAVE_ENOUGH_DATA) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

/** Resolves once the camera inside `container` can take a full-size picture, which is some time after it is "ready". */
export async function prepareCamera(container) {
  const video = container.querySelector('video');
  await untilPlaying(video);
  if (!video.isConnected) return;
  await video.srcObject.getVideoTracks()[0].applyConstraints(FULL_SIZE);
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}
