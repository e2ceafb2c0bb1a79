import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';
import { GAUGE_TYPES } from '../../domain/gauges.js';
import { MAX_COMMENT_LENGTH } from '../../domain/limits.js';
import { MAX_GUEST_NAME_LENGTH, MAX_SEARCH_LENGTH } from '../../domain/schemas/sharing.js';
import { siteUnits } from '../../domain/sites.js';
import { gaugeFigures } from '../../domain/figures.js';
import { linkPath } from '../services/linkAddress.js';
import { levelMark } from '../summary/levelMark.js';
import { countOf, localTo } from '../summary/words.js';
import { gaugeView } from './gaugeView.js';
import { STYLESHEET_PATH } from './stylesheet.js';
import { summaryView } from './summaryView.js';

// <%= %> escapes what it prints. <%~ %> does not, and is used only for other templates' output and our own SVG.
const eta = new Eta({ views: fileURLToPath(new URL('./templates/', import.meta.url)), cache: true, autoEscape: true });

export const render = (template, data) =>
  eta.render(template, { countOf, levelMark, stylesheet: STYLESHEET_PATH, ...data });

function withQuery(path, query) {
  const given = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
  return given.size > 0 ? `${path}?${given}` : path;
}

const viewFrame = ({ link, site, letterhead }, now) => ({
  letterhead,
  ...localTo(site).dates,
  base: linkPath(link),
  site: { name: site.name, address: site.address, reference: site.reference, client: site.client },
  now,
});

export function sitePage(shared, { q = '' }, { summary, reports, entries, total, page, pages }, now) {
  const local = localTo(shared.site);
  const frame = viewFrame(shared, now);
  const pageUrl = (number) => (number >= 1 && number <= pages ? withQuery(frame.base, { q, page: number }) : null);
  return render('site', {
    ...frame,
    title: frame.site.name,
    summary: page === 1 && !q && summaryView(summary, reports, local),
    entries: entries.map((entry) => gaugeView({ ...entry, diary: summary.diary }, local)),
    search: (pages > 1 || q) && { q, maxLength: MAX_SEARCH_LENGTH },
    paging: { total, page, pages, previous: pageUrl(page - 1), next: pageUrl(page + 1) },
  });
}

export function gaugePage(shared, { after, only }, { next, ...entry }, now) {
  const frame = viewFrame(shared, now);
  const url = (query) => `${withQuery(`${frame.base}/gauges/${entry.gauge.id}`, query)}#readings`;
  return render('gauge', {
    ...frame,
    title: `${entry.gauge.label} · ${frame.site.name}`,
    entry: gaugeView(entry, { ...localTo(shared.site), inFull: true }),
    onlyNotes: Boolean(only),
    switchUrl: url({ only: only ? null : 'notes' }),
    newestUrl: after && url({ only }),
    olderUrl: next && url({ only, after: next }),
  });
}

/** The form, with what was `typed` and why it met a `refusal`, if it comes back. */
export function guestForm({ link, letterhead, site, gauge }, typed = {}, refusal) {
  return render('guestForm', {
    title: `Send a reading · ${gauge.label}`,
    narrow: true,
    letterhead,
    action: linkPath(link),
    label: gauge.label,
    symbol: gaugeFigures(gauge, siteUnits(site)).readUnit().symbol,
    // A phone's decimal keypad may have no minus key.
    inputMode: GAUGE_TYPES[gauge.type].min < 0 ? 'text' : 'decimal',
    limits: { name: MAX_GUEST_NAME_LENGTH, comment: MAX_COMMENT_LENGTH },
    formId: randomUUID(),
    typed,
    errors: refusal?.fields ?? {},
    problem: refusal && (refusal.fields ? 'Correct what is marked below.' : refusal.message),
  });
}

export const guestReceipt = ({ link, letterhead, site, gauge }, reading) =>
  render('guestReceipt', {
    title: 'Sent for approval',
    narrow: true,
    letterhead,
    action: linkPath(link),
    label: gauge.label,
    value: gaugeFigures(gauge, siteUnits(site)).formatRead(reading),
  });

export function refusalPage({ message, details }) {
  const linkIsDead = details?.link?.code === 'dead';
  return render('refusal', {
    title: linkIsDead ? message : 'This page cannot be shown',
    narrow: true,
    advice: linkIsDead ? 'Ask the person who sent it for a new one.' : message,
  });
}
