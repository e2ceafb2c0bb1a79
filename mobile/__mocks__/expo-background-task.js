// Jest takes this in place of the package, which needs the system's scheduler.
/* global jest */
export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const registerTaskAsync = jest.fn();
export const unregisterTaskAsync = jest.fn();
