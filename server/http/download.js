/** RFC 6266: the exact name, after a plain one for clients that know only ASCII. */
export function attachment(name) {
  const encoded = encodeURIComponent(name).replace(/['()]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
  return `attachment; filename="${name.replace(/[^\w .-]/g, '_')}"; filename*=UTF-8''${encoded}`;
}

export const sendPdf = (reply, { name, pdf }) =>
  reply.type('application/pdf').header('content-disposition', attachment(name)).send(pdf);
