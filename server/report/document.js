import { shorten } from '../../domain/exportFiles.js';
import { LIGHT } from '../../domain/palette.js';
import { localTo } from '../summary/words.js';
import { readingsTables } from './appendix.js';
import { gaugeCharts } from './charts.js';
import { firstPage } from './firstPage.js';
import { method } from './method.js';
import { right, rule, STYLES, under } from './parts.js';
import { photoPairs, planPictures } from './pictures.js';
import { breachesTable, diaryTable, limitsTable, skipsTable } from './tables.js';

const PAPER_SIZES = { a4: { width: 595.28, height: 841.89 }, letter: { width: 612, height: 792 } };
const MARGINS = { side: 42, top: 40, bottom: 52 };
const SHORT_PARAGRAPH = 600;

const paragraphs = ({ commentary }) =>
  (commentary ?? '')
    .split(/\n\s*\n/)
    .filter(Boolean)
    .map((text) => ({
      text,
      marginBottom: 5,
      preserveLeadingSpaces: true,
      unbreakable: text.length < SHORT_PARAGRAPH,
    }));

/** In order. Each takes the contents and the page, and gives its nodes. One with none is left out. */
const SECTIONS = {
  Commentary: paragraphs,
  'Trigger levels': limitsTable,
  Plans: planPictures,
  Charts: gaugeCharts,
  Breaches: breachesTable,
  Diary: diaryTable,
  'Skipped gauges': skipsTable,
  'First and latest photos': photoPairs,
  Method: method,
  'Appendix: readings': readingsTables,
};

function sections(contents, page) {
  return Object.entries(SECTIONS)
    .map(([title, write]) => [title, write(contents, page)])
    .filter(([, nodes]) => nodes.length > 0)
    .flatMap(([title, [first, ...rest]], index) => {
      const text = [{ text: `${index + 1}  `, color: LIGHT.accent }, title];
      const heading = { text, style: 'heading', margin: [0, 14, 0, 4], outline: true, outlineText: title };
      return [under(heading, first), ...rest];
    });
}

function footer({ letterhead, site, number, draft }, { width }) {
  const names = [letterhead?.name, site.name, site.reference].filter(Boolean).map((name) => shorten(name, 36));
  const text = [...names, draft ? 'Draft report' : `Report no. ${number}`].join(' · ').replace(/\s+/g, ' ');
  return (current, count) => ({
    margin: [MARGINS.side, 14, MARGINS.side, 0],
    stack: [
      rule(width),
      { columns: [{ text, width: width - 70 }, right(`Page ${current} of ${count}`)], style: 'note', marginTop: 4 },
    ],
  });
}

/** A report's contents (services/reports/contents.js) as a pdfmake document definition. */
export function reportDocument(contents) {
  const { site, number, letterhead, issuedBy, issuedAt, paper, draft } = contents;
  const pageSize = PAPER_SIZES[paper];
  const page = {
    ...localTo(site),
    width: pageSize.width - 2 * MARGINS.side,
    height: pageSize.height - MARGINS.top - MARGINS.bottom,
  };
  return {
    pageSize,
    pageMargins: [MARGINS.side, MARGINS.top, MARGINS.side, MARGINS.bottom],
    info: {
      title: `${site.name}: monitoring report no. ${number}`,
      author: letterhead?.name ?? issuedBy,
      creationDate: new Date(issuedAt),
    },
    displayTitle: true,
    defaultStyle: { fontSize: 9, lineHeight: 1.1 },
    styles: STYLES,
    watermark: draft ? { text: 'DRAFT', color: LIGHT.ink, opacity: 0.05, bold: true } : undefined,
    footer: footer(contents, page),
    content: [...firstPage(contents, page), ...sections(contents, page)],
  };
}
