import { UNCONFIRMED_MAILS_A_DAY } from '../../../domain/limits.js';
import { ConfirmEmailPrompt, MailNotice } from '../Account/MailNotices.js';

const UNTIL_CONFIRMED = `Until you confirm your address, your sites mail other people at most ${UNCONFIRMED_MAILS_A_DAY} times a day. Further alerts wait.`;

/** Says what keeps alert mail from going out, if anything does. */
export function AlertMailNotice() {
  return (
    <>
      <MailNotice so="Alerts show only in the app." />
      <ConfirmEmailPrompt message={UNTIL_CONFIRMED} />
    </>
  );
}
