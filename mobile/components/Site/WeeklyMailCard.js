import { useWeeklyMail } from '../../hooks/Site/useSchedule.js';
import { useAction } from '../../hooks/ui/useAction.js';
import { MailNotice } from '../Account/MailNotices.js';
import { SwitchField } from '../Form/index.js';
import { Card } from '../ui/index.js';

export function WeeklyMailCard() {
  const { supported, enabled, setEnabled } = useWeeklyMail();
  const [toggle, busy] = useAction(() => setEnabled(!enabled));
  if (!supported) return null;
  return (
    <Card title="E-mail">
      <SwitchField
        label="Weekly mail"
        hint={busy ? 'Saving…' : 'On Monday morning: the sites that are due, red or silent.'}
        value={enabled}
        onChange={toggle}
      />
      {enabled && <MailNotice so="It will not reach you." />}
    </Card>
  );
}
