/** The UUID version of the ids that the server derives for measurements. A client may make ids of any other. */
export const MEASUREMENT_ID_VERSION = '8';

/** Where a UUID's text holds its version: the first digit of its third group. */
export const VERSION_INDEX = 14;

export const isMeasurementId = (id) => id[VERSION_INDEX] === MEASUREMENT_ID_VERSION;
