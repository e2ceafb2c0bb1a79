import { SENSOR_PROBLEMS } from '../../utils/sensorWording.js';
import { Chip } from '../ui/index.js';

export function HealthChips({ problems }) {
  if (problems.length === 0) return <Chip tone="success" icon="checkmark-circle" label="Healthy" />;
  return problems.map((name) => {
    const { tone, icon, label } = SENSOR_PROBLEMS[name];
    return <Chip key={name} tone={tone} icon={icon} label={label} />;
  });
}
