import { formatPeriod } from './dates.js';
import { fileStem } from './exportFiles.js';

// A report's `status` goes from `making` to `issued` or `failed`. An issued one can be `withdrawn`.

/** How a site's next report is laid out unless its author says otherwise: as the `last` one was. */
export const usualChoices = (site, last) => ({
  paper: last?.paper ?? (site.units === 'imperial' ? 'letter' : 'a4'),
  withPhotos: last?.withPhotos ?? true,
  withReadings: last?.withReadings ?? false,
});

export const isOnLink = ({ status, onLink }) => status === 'issued' && onLink;

export const reportPeriod = (dates, { from, to }) =>
  from == null ? `Up to ${dates.formatDate(to)}` : formatPeriod(dates, from, to);

export const reportFileName = (site, { number }) => `${fileStem(site.name)} - report ${number}.pdf`;
