import { addressId, undeliverable } from '../../data/undeliverable.js';
import { isRecipientRefused } from '../../gateways/mail.js';
import { transact } from '../transaction.js';

const noteDelivery = (app, to, refused) =>
  transact(app, async (transaction) => {
    const { db, now } = transaction;
    if (refused) await undeliverable.upsert(db, [{ id: addressId(to), refusedAt: now }]);
    else await undeliverable.deleteWhere(db, 'id', [addressId(to)]);
    transaction.schedule('showDelivery', { to }, { key: addressId(to) });
  });

/**
 * Sends a mail, and throws if it is worth trying again. An address that is refused for good is marked undeliverable
 * instead. Each later mail to it is still tried once, so the mark goes by itself when the mailbox is mended.
 */
export async function deliver(app, mail) {
  try {
    await app.mailer.send(mail);
  } catch (error) {
    if (!isRecipientRefused(error)) throw error;
    app.log.warn({ responseCode: error.responseCode }, 'the mail server refused a recipient for good');
    return noteDelivery(app, mail.to, true);
  }
  if (await undeliverable.byId(app.db, addressId(mail.to))) await noteDelivery(app, mail.to, false);
}
