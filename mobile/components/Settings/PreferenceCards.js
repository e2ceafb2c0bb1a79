import { ALERT_TITLES } from '../../../domain/alerts.js';
import { useDialog } from '../../hooks/Modal/useFeedback.js';
import { useNotificationChoices } from '../../hooks/Alerts/usePush.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { wantsNotification } from '../../utils/notificationChoices.js';
import { NotificationPermission } from '../Alerts/NotificationPermission.js';
import { ChoiceField, SwitchField } from '../Form/index.js';
import { Card, Stack, Text } from '../ui/index.js';

const QUANTITIES = [
  { stored: 'mm', label: 'Length', names: { mm: 'Millimetres', in: 'Inches' } },
  { stored: 'C', label: 'Temperature', names: { C: '°C', F: '°F' } },
  { stored: 'deg', label: 'Tilt', names: { deg: 'Degrees', mmPerM: 'mm/m' } },
];

function useShowFailure() {
  const { notify } = useDialog();
  return ({ message }) => notify({ title: 'This setting was not saved', message });
}

export function UnitsCard() {
  const { choices, setChoices } = useUnits();
  const showFailure = useShowFailure();
  return (
    <Card title="Units">
      {QUANTITIES.map(({ stored, label, names }) => (
        <ChoiceField
          key={stored}
          label={label}
          columns={2}
          options={Object.entries(names).map(([value, name]) => ({ value, label: name }))}
          value={choices[stored]}
          onChange={(unit) => setChoices({ [stored]: unit }).catch(showFailure)}
        />
      ))}
      <Text variant="caption">
        For what you see and type on this device. Exports, links and reports use each site’s units.
      </Text>
    </Card>
  );
}

export function NotificationsCard() {
  const [choices, setChoices] = useNotificationChoices();
  const showFailure = useShowFailure();
  return (
    <Card title="Notifications">
      <NotificationPermission />
      <Stack gap="xs">
        {Object.entries(ALERT_TITLES).map(([kind, label]) => (
          <SwitchField
            key={kind}
            label={label}
            value={wantsNotification(choices, { kind })}
            onChange={(wanted) => setChoices({ [kind]: wanted }).catch(showFailure)}
          />
        ))}
      </Stack>
      <Text variant="caption">
        For this device. Every alert still reaches the Alerts tab and its e-mail recipients.
      </Text>
    </Card>
  );
}
