import { useServerConfig } from '../../hooks/Sync/useServer.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { DecimalField, FieldPair } from '../Form/index.js';
import { Stack, Text } from '../ui/index.js';
import { ORIGINS } from './ReadingFacts.js';

function noteOn({ form, gauge, reading, conditions, carries, config }) {
  if (carries && form.draft.values.tempC != null)
    return `Carried on to the ${gauge.indoor ? 'indoor' : 'outdoor'} gauges, until you change it.`;
  if (form.draft.values.tempC != null) return 'Temperature typed. It will not be overwritten.';
  if (form.values.tempC != null)
    return `Temperature ${ORIGINS[reading?.tempOrigin ?? conditions.origin] ?? ORIGINS.typed}. Type over it if you measured another.`;
  if (gauge.indoor) return 'This gauge is indoors, so type the temperature beside it.';
  if (config.known && !config.weather) return 'This server has no weather source, so type the temperature.';
  if (!reading && conditions.status === 'loading') return 'Looking up the weather…';
  return 'Left blank, they are filled in from the weather after sync.';
}

/** Temperature and humidity, with a line on where they come from. `input` holds further props for both fields. */
export function ConditionFields({ form, gauge, input, ...context }) {
  const { unit } = useUnits();
  const config = useServerConfig();
  return (
    <Stack gap="xs">
      <FieldPair>
        <DecimalField signed label="Temperature" unit={unit('C')} {...form.field('tempC')} {...input} />
        {gauge.type !== 'hygro' && (
          <DecimalField label="Humidity" unit={unit('pctRH')} {...form.field('humidityPct')} {...input} />
        )}
      </FieldPair>
      <Text variant="caption">{noteOn({ form, gauge, config, ...context })}</Text>
    </Stack>
  );
}
