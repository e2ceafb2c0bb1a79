import { formatDateTime, plural } from './format.js';

const quoted = (text) => `“${text}”`;

/** One line for each field that an edit changed, as "Value: 1.20 mm → 1.25 mm". `unit` is that of `useUnits`. */
function changeLines(changes, storedUnit, unit) {
  const fields = {
    value: ['Value', unit(storedUnit).format],
    takenAt: ['Taken at', formatDateTime],
    tempC: ['Temperature', unit('C').format],
    humidityPct: ['Humidity', unit('pctRH').format],
    comment: ['Comment', quoted],
    approval: ['Approval', String],
    commentShared: ['Comment shown to clients', (shared) => (shared ? 'yes' : 'no')],
    source: ['Source', String],
    confidence: ['Camera confidence', String],
  };
  return Object.entries(changes).map(([name, { from, to }]) => {
    const [label, format] = fields[name] ?? [name, String];
    const show = (value) => (value == null ? 'none' : format(value));
    return `${label}: ${show(from)} → ${show(to)}`;
  });
}

const VERBS = {
  edited: 'edited',
  deleted: 'deleted',
  restored: 'restored',
  lost: 'made an edit that was overtaken on',
  'photo-removed': 'removed a photo from',
};

/** What an entry of a reading's history did to it, as `{verb, lines}`: the verb goes before "the reading". */
export function describeEdit({ action, changes }, storedUnit, unit) {
  const { approval, commentShared, ...others } = changes;
  if (action === 'deleted')
    return { verb: VERBS.deleted, lines: [`It read ${unit(storedUnit).format(changes.value.from)}`] };
  if (action === 'edited' && approval && approval.to !== 'pending' && Object.keys(others).length === 0) {
    return { verb: approval.to, lines: changeLines(commentShared ? { commentShared } : {}, storedUnit, unit) };
  }
  const lines = changeLines(changes, storedUnit, unit);
  return { verb: VERBS[action], lines: action === 'lost' ? lines.map((line) => `Not applied. ${line}`) : lines };
}

/** An item of a site's activity as `{icon, title, lines}`. `names` is that of `useNames`. */
export function describeActivity(item, { nameOf, authorOf }, unit) {
  const who = nameOf(item.doneBy);
  const gauge = item.gaugeLabel ?? 'a gauge that is gone';
  const text = item.text ? [item.text] : [];
  const reading = (author, verb) => ({
    icon: 'speedometer-outline',
    title: `${author} ${verb} ${unit(item.unit ?? 'mm').format(item.value)} on ${gauge}`,
    lines: text,
  });
  const plain = (icon, title) => ({ icon, title, lines: [] });
  switch (item.action) {
    case 'read':
      return reading(who, 'read');
    case 'submitted':
      return reading(authorOf({ ...item, source: 'guest' }), 'sent');
    case 'replied':
      return { icon: 'chatbubble-outline', title: `${who} replied on ${gauge}`, lines: text };
    case 'gauge-added':
      return plain('add-circle-outline', `${gauge} was added`);
    case 'gauge-deleted':
      return plain('trash-outline', `${who} deleted ${gauge}`);
    case 'gauge-restored':
      return plain('arrow-undo-outline', `${who} restored ${gauge}`);
    case 'joined':
      return plain('person-add-outline', `${who} joined`);
    case 'left':
      return plain('exit-outline', `${who} left`);
    case 'removed':
      return plain('person-remove-outline', `${who} removed ${nameOf(item.userId)}`);
    case 'role-changed':
      return plain('ribbon-outline', `${who} changed the role of ${nameOf(item.userId)} to ${item.role}`);
    case 'moved-in':
      return plain('briefcase-outline', `${who} moved the site into an organisation`);
    case 'moved-out':
      return plain('briefcase-outline', `${who} took the site out of its organisation`);
    case 'readings-erased':
      return plain(
        'trash-outline',
        `${plural(item.count, 'reading was', 'readings were')} erased with a deleted account`,
      );
    case 'recipient-deleted':
      return plain('mail-outline', 'An alert recipient deleted their account, and is no longer mailed');
    case 'handed-over':
      return plain('key-outline', `${who} handed the site over to ${nameOf(item.userId)}`);
    default: {
      const { verb, lines } = describeEdit(item, item.unit ?? 'mm', unit);
      return { icon: 'create-outline', title: `${who} ${verb} a reading of ${gauge}`, lines };
    }
  }
}
