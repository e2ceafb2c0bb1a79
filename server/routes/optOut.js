import { z } from 'zod';
import { oneOf, text } from '../../domain/schemas/fields.js';
import { anyone } from '../http/access.js';
import { answerWithPages, sendPage } from '../http/pages.js';
import { render } from '../pages/render.js';
import { OPT_OUT_PATH, requireSubscription, setMailStopped } from '../services/alerts/optOut.js';

const params = z.object({ token: text(100) });
const body = z.object({ mail: oneOf(['stop', 'resume']) });

function optOutPage(subscription) {
  const title = subscription.stopped ? 'Alert mail is stopped' : 'Stop alert mail?';
  return render('optOut', { ...subscription, title, narrow: true });
}

/** Opening the link changes nothing, because mail scanners open links. Only its button does. */
export function register(http, app) {
  answerWithPages(http);
  const path = `${OPT_OUT_PATH}/:token`;

  http.get(
    path,
    { config: anyone, schema: { summary: "The page that stops a site's alert mail", params } },
    async (request, reply) => sendPage(reply, optOutPage(await requireSubscription(app.db, request.params.token))),
  );
  http.post(
    path,
    { config: anyone, schema: { summary: "Stop or resume a site's alert mail", params, body } },
    async (request, reply) => {
      const subscription = await setMailStopped(app, request.params.token, request.body.mail === 'stop');
      return sendPage(reply, optOutPage(subscription));
    },
  );
}
