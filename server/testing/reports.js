import { PDFiumLibrary } from '@hyzyla/pdfium';
import { succeeds } from './sharing.js';

/** The text of each page of a PDF, on one line. */
export async function pdfPages(pdf) {
  const library = await PDFiumLibrary.init();
  try {
    return [...(await library.loadDocument(pdf)).pages()].map((page) => page.getText().replace(/\s+/g, ' '));
  } finally {
    library.destroy();
  }
}

/** Issues a report on a test server, and gives its record with its `pdf`, and the text of its `pages` and of them `all`. */
export async function issueAndRead(server, author, siteId, fields) {
  const report = await succeeds(author.post(`/sites/${siteId}/reports`, fields));
  await server.runJobs();
  const pdf = await succeeds(author.get(`/reports/${report.id}`));
  const pages = await pdfPages(pdf);
  return { ...report, pdf, pages, all: pages.join(' ') };
}
