/** A browser runs nothing of ours once the tab is closed. An open tab hears of alerts through its event stream. */
export const defineSchedule = () => ({ start: async () => {}, stop: async () => {} });
