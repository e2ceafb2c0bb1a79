import { DateTime } from 'luxon';
import { lockUser, users, usersDueWeeklyMail } from '../../data/users.js';
import { holdUser } from '../access.js';
import { transact } from '../transaction.js';
import { gatherWeek } from './gather.js';
import { weeklyMailText } from './text.js';

const USERS_PER_STEP = 20;

/** The first Monday at 6:00 after `now`. */
function nextSending(now, zone) {
  const thisWeek = DateTime.fromMillis(now, { zone }).startOf('week').set({ hour: 6 });
  return (thisWeek.toMillis() > now ? thisWeek : thisWeek.plus({ weeks: 1 })).toMillis();
}

const plan = ({ db, now }, user, zone) =>
  users.update(
    db,
    [{ ...user, weeklyMailZone: zone, weeklyMailAt: zone && nextSending(now, zone) }],
    ['weeklyMailZone', 'weeklyMailAt'],
  );

export const setWeeklyMail = (app, userId, { enabled, timeZone }) =>
  transact(app, async (transaction) => {
    await plan(transaction, await holdUser(transaction, userId), enabled ? timeZone : null);
    return {};
  });

// The week is read outside the transaction, which a firm's 500 sites would hold for too long.
async function sendTo(app, { id, disabledAt }) {
  const week = disabledAt ? [] : await gatherWeek(app.db, id, app.now());
  const mail = weeklyMailText(week, app.config.publicUrl);
  await transact(app, async (transaction) => {
    const user = await lockUser(transaction.db, id);
    if (!user?.weeklyMailAt || user.weeklyMailAt > transaction.now) return;
    await plan(transaction, user, user.weeklyMailZone);
    if (mail) transaction.schedule('mail', { to: user.email, ...mail }, { account: id });
  });
}

export async function sendWeeklyMails(app) {
  const due = await usersDueWeeklyMail(app.db, app.now(), USERS_PER_STEP);
  for (const user of due) await sendTo(app, user);
  return { againAt: due.length === USERS_PER_STEP && app.now() };
}
