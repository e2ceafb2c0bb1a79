import { useMemo } from 'react';
import { indexById } from '../../../domain/collections.js';
import { ALERT_TITLES, describeAlert, isOpenAlert } from '../../../domain/alerts.js';
import { levelRank, LEVELS } from '../../../domain/levels.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useRecords } from '../Sync/useRecords.js';
import { useSave } from '../Sync/useSave.js';
import { useSession } from '../Account/useSession.js';
import { useSites } from '../Site/useSites.js';
import { useUnits } from '../Settings/useUnits.js';

const timeOf = ({ takenAt, createdAt }) => takenAt ?? createdAt;

const mostUrgentFirst = (a, b) =>
  b.open - a.open ||
  (a.open && levelRank(a.level) - levelRank(b.level)) ||
  Date.parse(b.createdAt) - Date.parse(a.createdAt) ||
  Date.parse(b.at) - Date.parse(a.at);

const present = (alert, gauge, units) => ({
  ...alert,
  open: isOpenAlert(alert),
  at: timeOf(alert),
  tone: LEVELS[alert.level ?? 'red'].tone,
  title: ALERT_TITLES[alert.kind],
  description: describeAlert(alert, gauge, units),
});

/** A gauge's open alerts, worst and newest first, each with its `title`, `description` and time (`at`). */
export function useOpenAlerts(gauge) {
  const alerts = useRecords('alert', { gaugeId: gauge.id });
  const { choices } = useUnits();
  return alerts
    .filter(isOpenAlert)
    .map((alert) => present(alert, gauge, choices))
    .sort(mostUrgentFirst);
}

/** Every alert, open ones first, as `useOpenAlerts` gives them and with where it is and who acknowledged it. */
export function useInbox() {
  const [alerts, members] = [useRecords('alert'), useRecords('member')];
  const [gauges, sites] = [useGauges(), useSites()];
  const { choices } = useUnits();
  return useMemo(() => {
    const [gaugesById, sitesById] = [indexById(gauges), indexById(sites)];
    const names = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
    return alerts
      .filter(({ gaugeId }) => gaugesById.has(gaugeId))
      .map((alert) => ({
        ...present(alert, gaugesById.get(alert.gaugeId), choices),
        gaugeLabel: gaugesById.get(alert.gaugeId).label,
        siteName: sitesById.get(alert.siteId)?.name,
        acknowledger: names.get(alert.acknowledgedBy),
      }))
      .sort(mostUrgentFirst);
  }, [alerts, members, gauges, sites, choices]);
}

/** `acknowledge(alerts, {note})` is queued like any edit, so it works offline. */
export function useAcknowledge() {
  const { saveMany } = useSave();
  const { user } = useSession();
  return (alerts, more) =>
    saveMany(alerts.map(({ id }) => ({ entity: 'alert', id, fields: { acknowledgedBy: user.id, ...more } })));
}
