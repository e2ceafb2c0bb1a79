import { selectGauge } from './gauges.js';
import { selectSite } from './sites.js';

/** Alerts with their `gauge` and `site`, which a notification names. */
export const placeAlerts = (state, alerts) =>
  alerts.map((alert) => ({
    ...alert,
    gauge: selectGauge(state, alert.gaugeId),
    site: selectSite(state, alert.siteId),
  }));
