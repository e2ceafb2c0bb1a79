/** The payload is `{to, subject, text}`, with any other option of nodemailer's. It is retried until SMTP takes it. */
export const run = (app, mail) => app.mailer.send(mail);

export const concurrency = 2;
