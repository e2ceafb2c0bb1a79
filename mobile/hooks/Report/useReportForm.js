import { useEffect, useEffectEvent, useState } from 'react';
import { datesIn } from '../../../domain/dates.js';
import { usualChoices } from '../../../domain/reports.js';
import { reportSchema } from '../../../domain/schemas/reports.js';
import { siteZone } from '../../../domain/sites.js';
import { MINUTE, toIso, toMs } from '../../../domain/time.js';
import { calendarDay } from '../../utils/days.js';
import { plural } from '../../utils/format.js';
import { useDraftForm } from '../Form/useDraftForm.js';
import { checkWith } from '../Form/useForm.js';
import { useGauges } from '../Gauge/useGauges.js';
import { useDialog } from '../Modal/useFeedback.js';
import { useServer } from '../Sync/useServer.js';
import { useVisits } from '../Visit/useVisits.js';
import { useReports } from './useReports.js';

const PREVIEW_TIMEOUT = 3 * MINUTE;

function checkReport({ period, visitId, from, to, ...choices }, last) {
  if (period === 'dates' && from && to && to < from) return { errors: { to: 'Must not be before the first day' } };
  const spans = {
    visit: { visitId },
    since: last && { from: toIso(toMs(last.to) + 1) },
    dates: { from: from && calendarDay(from), to: to && calendarDay(to) },
  };
  return checkWith(reportSchema)({ ...choices, ...spans[period] });
}

/** A new report covers the visit that it was opened from, or else the same kind of period as the last one. */
function usualPeriod(last, visit, isAsked) {
  if (visit && (isAsked || (last?.visitId && toMs(visit.startedAt) > toMs(last.to)))) return 'visit';
  return last && (last.from || last.visitId || last.number === 1) ? 'since' : 'all';
}

/**
 * The form of a site's next report. `form.submit('preview')` sets `preview`, and `form.submit()` asks and then issues.
 * `onIssued(report)` follows once the report is on this device, even if the reply was lost on the way.
 */
export function useReportForm(site, visitId, onIssued) {
  const { call } = useServer();
  const { confirm } = useDialog();
  const [reports, visits] = [useReports(site.id), useVisits(site.id)];
  const unsentCount = useGauges(site.id).reduce((sum, gauge) => sum + gauge.unsentCount, 0);
  const [preview, setPreview] = useState(null);

  const last = reports.find(({ status }) => status === 'issued' || status === 'making');
  const number = (reports[0]?.number ?? 0) + 1;
  const asked = visits.find((visit) => visit.parts.some(({ id }) => id === visitId));
  const visit = asked ?? visits[0];
  const path = `/sites/${site.id}/reports`;

  async function loadPages(fields, shown = []) {
    const reply = await call(
      'POST',
      `${path}/preview`,
      { ...fields, firstPage: shown.length + 1 },
      { timeout: PREVIEW_TIMEOUT },
    );
    return { ...reply, fields, pages: [...shown, ...reply.pages] };
  }

  async function issue(fields, draft) {
    const message = [
      'Once issued it never changes, but it can be withdrawn.',
      fields.onLink && 'Anyone with a view link to this site can read it, with your name.',
      unsentCount > 0 && `${plural(unsentCount, 'change')} on this device may not be in it, for lack of a sync.`,
    ];
    const question = { title: `Issue report no. ${number}?`, message: message.filter(Boolean).join(' ') };
    if (await confirm({ ...question, confirmTitle: 'Issue' }))
      await finish(await call('POST', path, { ...fields, id: draft.id }));
  }

  const form = useDraftForm(`report:${site.id}`, {
    initial: {
      ...{ period: usualPeriod(last, visit, Boolean(asked)), visitId: visit?.id ?? null, from: null, to: null },
      ...{ commentary: null, ...usualChoices(site, reports[0]), onLink: reports[0]?.onLink ?? false },
    },
    check: (values) => checkReport(values, last),
    onSubmit: async (fields, { intent, draft }) =>
      intent === 'preview' ? setPreview(await loadPages(fields)) : issue(fields, draft),
  });

  async function finish(report) {
    await form.draft.discard();
    onIssued(report);
  }

  const arrived = reports.find(({ id }) => id === form.draft.id);
  const finishLate = useEffectEvent(() => form.isSubmitting() || finish(arrived));
  useEffect(() => void (arrived && finishLate()), [arrived]);

  return {
    ...{ form, number, last, visits, preview },
    dates: datesIn(siteZone(site)),
    async showMorePages() {
      const longer = await loadPages(preview.fields, preview.pages);
      setPreview((open) => (open === preview ? longer : open));
    },
    closePreview: () => setPreview(null),
  };
}
