import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { figuresOf } from '../../../domain/calibration.js';
import { changeBetween } from '../../../domain/movement.js';
import { isSurprising } from '../../../domain/plausibility.js';
import { useIsDesk } from '../../hooks/Desk/useIsDesk.js';
import { cellName, sharedTempName, SHEET_COLUMNS } from '../../hooks/Desk/usePaperSheet.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { HAS_MOUSE, SPACE, themed } from '../../styles/theme.js';
import { DecimalField, TextField } from '../Form/index.js';
import { Card, Icon, Text } from '../ui/index.js';

const DESK_COLUMNS = { Gauge: 4, Zone: 3, Latest: 2, Value: 3, Change: 2.4, Temperature: 2.6, Comment: 5 };
const PHONE_COLUMNS = { Gauge: 2, Value: 3 };

const ARROW_STEPS = { ArrowDown: 1, ArrowUp: -1 };

/** The lines of `usePaperSheet`. Enter and the arrows move up and down a column, and Tab along a line. */
export function SheetGrid({ form, gauges, zoneOf }) {
  const styles = useStyles();
  const columns = useIsDesk() ? DESK_COLUMNS : PHONE_COLUMNS;
  const [inputs] = useState(() => new Map());
  // A key draws only its own line again.
  const latestForm = useRef(form);
  useLayoutEffect(() => void (latestForm.current = form));
  const set = useCallback((patch) => latestForm.current.set(patch), []);

  function cellsOf(gauge) {
    const props = SHEET_COLUMNS.flatMap((column) => {
      const { value, error, focusRequest } = form.field(cellName(column, gauge));
      return Object.entries({ [column]: value, [`${column}Error`]: error, [`${column}Focus`]: focusRequest });
    });
    return Object.fromEntries(props);
  }
  return (
    <Card role="table" aria-label="Readings" style={styles.grid}>
      <View role="row" style={styles.line}>
        {Object.entries(columns).map(([title, flex]) => (
          <Text key={title} role="columnheader" variant="label" tone="secondary" style={{ flex }}>
            {title}
          </Text>
        ))}
      </View>
      {gauges.map((gauge, index) => (
        <Line
          key={gauge.id}
          {...{ gauge, index, columns, inputs, set, ...cellsOf(gauge) }}
          zone={zoneOf(gauge)}
          sharedTemp={form.values[sharedTempName(gauge)]}
        />
      ))}
    </Card>
  );
}

const Line = memo(function Line({ gauge, index, columns, inputs, set, zone, sharedTemp, ...cells }) {
  const styles = useStyles();
  const degrees = useUnits().unit('C');
  const { readUnit, formatRead } = useFigures(gauge);

  function input(column, label) {
    const move = (by) => inputs.get(`${column}:${index + by}`)?.focus();
    return {
      bare: true,
      label,
      value: cells[column],
      error: cells[`${column}Error`],
      focusRequest: cells[`${column}Focus`],
      ref: (control) => void inputs.set(`${column}:${index}`, control),
      onChange: (value) => set({ [cellName(column, gauge)]: value }),
      enterKeyHint: 'next',
      blurOnSubmit: false,
      onSubmitEditing: () => move(1),
      onKeyPress: ({ nativeEvent: { key } }) => key in ARROW_STEPS && move(ARROW_STEPS[key]),
    };
  }
  const shown = {
    Gauge: <Text variant="label">{gauge.label}</Text>,
    Zone: <Text variant="caption">{zone}</Text>,
    Latest: <Text variant="caption">{formatRead(gauge.latest)}</Text>,
    Value: <DecimalField signed={!HAS_MOUSE} unit={readUnit()} {...input('asRead', gauge.label)} />,
    Change: <Change gauge={gauge} asRead={cells.asRead} />,
    Temperature: (
      <DecimalField
        signed={!HAS_MOUSE}
        unit={degrees}
        placeholder={typeof sharedTemp === 'number' ? String(Number(degrees.show(sharedTemp).toFixed(1))) : ''}
        {...input('tempC', `Temperature at ${gauge.label}`)}
      />
    ),
    Comment: <TextField {...input('comment', `Comment on ${gauge.label}`)} />,
  };
  return (
    <View role="row" style={styles.line}>
      {Object.entries(columns).map(([title, flex]) => (
        <View key={title} role="cell" style={{ flex }}>
          {shown[title]}
        </View>
      ))}
    </View>
  );
});

function Change({ gauge, asRead }) {
  const styles = useStyles();
  const { formatChange } = useFigures(gauge);
  if (typeof asRead !== 'number' || !gauge.latest) return null;
  const typed = { asRead, takenAt: Infinity };
  const reading = { ...typed, ...figuresOf(gauge, typed) };
  const isOdd = isSurprising(gauge, reading, gauge.latest);
  return (
    <View style={styles.change}>
      {isOdd && <Icon name="warning" tone="warning" size={16} />}
      <Text variant={isOdd ? 'label' : 'caption'} tone={isOdd ? 'warning' : 'ink'}>
        {formatChange(changeBetween(gauge, gauge.latest, reading))}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  grid: { gap: 0, paddingVertical: SPACE.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  change: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
}));
