import { useServerConfig } from '../../hooks/Sync/useServerConfig.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { DecimalField, FieldPair } from '../Form/index.js';
import { Stack, Text } from '../ui/index.js';
import { ORIGINS } from './ReadingFacts.js';

function noteOn({ form, gauge, reading, conditions, config }) {
  if (form.draft.values.tempC != null) return 'Temperature typed. It will not be overwritten.';
  if (form.values.tempC != null)
    return `Temperature ${ORIGINS[reading?.tempOrigin ?? conditions.origin] ?? ORIGINS.typed}. Type over it if you measured another.`;
  if (gauge.indoor) return 'This gauge is indoors, so type the temperature beside it.';
  if (config.known && !config.weather) return 'This server has no weather source, so type the temperature.';
  if (!reading && conditions.status === 'loading') return 'Looking up the weather…';
  return 'Left blank, they are filled in from the weather after sync.';
}

/** Temperature and humidity, with a line on where they come from. */
export function ConditionFields({ form, gauge, reading, conditions }) {
  const { unit } = useUnits();
  const config = useServerConfig();
  return (
    <Stack gap="xs">
      <FieldPair>
        <DecimalField signed label="Temperature" unit={unit('C')} {...form.field('tempC')} />
        {gauge.type !== 'hygro' && (
          <DecimalField label="Humidity" unit={unit('pctRH')} {...form.field('humidityPct')} />
        )}
      </FieldPair>
      <Text variant="caption">{noteOn({ form, gauge, reading, conditions, config })}</Text>
    </Stack>
  );
}
