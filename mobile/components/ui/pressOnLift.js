/** A phone shows a press when the finger lands, and acts when it lifts. */
export const pressOnLift = () => null;
