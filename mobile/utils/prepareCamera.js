/** A phone's camera can take a full-size picture as soon as it reports that it is ready. A browser's cannot. */
export const prepareCamera = () => Promise.resolve();
