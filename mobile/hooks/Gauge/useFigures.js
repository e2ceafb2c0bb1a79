import { gaugeFigures } from '../../../domain/figures.js';
import { useUnits } from '../Settings/useUnits.js';

/** How to write a gauge's figures in the user's units. */
export const useFigures = (gauge) => gaugeFigures(gauge, useUnits().choices);
