const NATIVE = { secure: true, installed: true, persistent: true, install: null, outdated: false, displaced: false };

/** The native app has all that the web twin must ask a browser for. */
export const webApp = { start() {}, getState: () => NATIVE, subscribe: () => () => {} };

export const isPhoneBrowser = () => false;
