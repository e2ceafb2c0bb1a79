import { seededRandom } from '../random.js';
import { DRAWINGS } from './drawings.js';

// The simulated firm's jobs. Times are in days before now. A gauge's `crack` is that of `simulatedCrack`, with any
// `works`: the millimetres by which it opens during the job's `works`. It lies `at` a spot of the plan of its zone.

export const STAFF = [
  { displayName: 'Priya Nair', role: 'engineer' },
  { displayName: 'Tom Okafor', role: 'engineer' },
  { displayName: 'Hana Novak', role: 'member' },
];

const FRONT = 'Front elevation';
const GROUND = 'Ground floor';
const CALIPER = { model: 'Caliper over two studs', kind: 'digital', resolution: 0.01, baseLengthMm: 100, indoor: true };

const BASEMENT = {
  site: {
    ...{ name: '14 Alder Row', reference: 'J-1042', client: 'Wren Basements Ltd', visitEveryDays: 7 },
    accessNotes: 'Key safe by the side gate. Ring ahead for the ground floor.',
  },
  ...{ assignee: 0, age: 430, lastVisit: 5, works: [150, 20], levels: [2, 4], links: true },
  plans: { [FRONT]: DRAWINGS.terrace, [GROUND]: DRAWINGS.floorPlan },
  gauges: [
    { label: 'F1 Sill', zone: FRONT, at: [290, 345], crack: { width: 10.4, perDegree: -0.035 } },
    { label: 'F2 Arch', zone: FRONT, at: [500, 350], crack: { width: 9.8, works: 0.3 } },
    { label: 'F3 Parapet', zone: FRONT, at: [735, 200], crack: { width: 11.1, perDegree: -0.025, works: 1.2 } },
    { label: 'F4 Lintel', zone: FRONT, at: [1005, 350], crack: { width: 10.2, perDegree: -0.02, works: 2.5 } },
    { label: 'F5 Corner', zone: FRONT, at: [1275, 490], crack: { width: 9.6, perDegree: -0.02, works: 4.3 } },
    { label: 'H1 Hall', zone: GROUND, at: [200, 370], fields: CALIPER, crack: { width: 42.15 } },
    { label: 'H2 Chimney', zone: GROUND, at: [700, 210], fields: CALIPER, crack: { width: 39.6, works: 0.9 } },
    { label: 'H3 Party wall', zone: GROUND, at: [985, 200], fields: CALIPER, crack: { width: 41.3, works: 2.8 } },
    { label: 'H4 Stair', zone: GROUND, at: [760, 545], fields: CALIPER, crack: { width: 40.7, works: 0.5 } },
  ],
  diary: [
    { text: 'Piling', from: 150, to: 125 },
    { text: 'Excavation', from: 100, to: 35 },
  ],
  report:
    'The flank corner passed its red level during the excavation next door, and the party wall and lounge lintel are at amber. Movement has slowed since the props went in. We advise weekly readings until the basement slab is cast. All figures in this report are simulated.',
};

const SOUTH = 'South elevation';

const CHURCH = {
  site: { name: 'St Anne’s church', reference: 'J-0987', client: 'Parish of St Anne', visitEveryDays: 28 },
  ...{ assignee: 1, age: 760, lastVisit: 24, levels: [0.8, 3] },
  plans: { [SOUTH]: DRAWINGS.church },
  gauges: [
    { label: 'Buttress', zone: SOUTH, at: [215, 470], crack: { width: 13.4, driftPerYear: 0.6 } },
    {
      label: 'Belfry',
      zone: SOUTH,
      at: [410, 130],
      crack: { width: 2.1, driftPerYear: 0.9 },
      sensor: { batteryPct: 86 },
    },
    {
      label: 'Tower stair',
      zone: SOUTH,
      at: [400, 300],
      crack: { width: 0.8, perDegree: -0.03 },
      sensor: { batteryPct: 22, drainPerMessage: 0.04 },
    },
    {
      label: 'Nave',
      zone: SOUTH,
      at: [860, 430],
      crack: { width: 1.4 },
      sensor: { batteryPct: 64, repeats: true, daysPaid: 20 },
    },
  ],
};

const MILL = {
  site: { name: 'Mill house', reference: 'J-1011', client: 'Fenland Housing', visitEveryDays: 28 },
  ...{ assignee: 2, age: 790, lastVisit: 9, levels: [2, 4] },
  gauges: [
    { label: 'Kitchen window', crack: { width: 10.2, perDegree: -0.06 } },
    { label: 'Cellar arch', crack: { width: 9.7, perDegree: 0 } },
    { label: 'Gable', crack: { width: 3.2 }, sensor: { batteryPct: 71, signalDbm: -119, goesSilent: true } },
  ],
};

/** Name, client, days between visits, days since the last, and drift in millimetres a year. */
const ROUTINE = [
  ['Corn Exchange', 'Borough Estates', 28, 39, 0],
  ['7 Orchard Close', 'Harbour Mutual', 56, 53, 1.3],
  ['Quayside wall', 'River Conservancy', 14, 14, 0.4],
  ['Old Maltings', 'Kiln Lane Homes', 28, 3, 0],
  ['Fen Road bridge', 'County Highways', 91, 240, 0],
  ['22 Station Terrace', 'Harbour Mutual', 56, 18, 0.2],
  ['Grange primary school', 'Borough Estates', 28, 11, 0],
  ['Tithe barn', 'Heritage Barns Trust', 91, 33, 0.1],
  ['3 Willow Walk', 'Harbour Mutual', 56, 7, 1.6],
  ['Market Street car park', 'Borough Estates', 28, 27, 0],
  ['Lock cottage', 'River Conservancy', 56, 29, 0.3],
  ['Methodist hall', 'Circuit trustees', 91, 61, 0],
  ['Castle Hill retaining wall', 'County Highways', 28, 16, 0.5],
  ['41 Cherry Avenue', 'Fenland Housing', 56, 44, 0],
  ['Water tower', 'Eastern Water', 91, 12, 0],
  ['The Granary', 'Kiln Lane Homes', 28, 20, 0.1],
  ['Almshouses', 'Parish of St Anne', 56, 2, 0],
  ['Regal cinema', 'Kiln Lane Homes', 28, 6, 0.2],
  ['9 Poplar Drive', 'Harbour Mutual', 56, 36, 0],
  ['Pump house', 'Eastern Water', 91, 75, 0],
  ['5 Beech Grove', 'Harbour Mutual', 56, 200, 0, 'closed'],
];

const SPOTS = ['Front bay', 'Rear wall', 'Side return', 'Stair wall', 'Gable'];

function routineJob([name, client, visitEveryDays, lastVisit, drift, status], index) {
  const random = seededRandom(name);
  const crack = (share) => ({
    width: random.between(8, 13),
    perDegree: -random.between(0, 0.04),
    driftPerYear: drift * share,
  });
  return {
    site: { name, client, visitEveryDays, status, reference: `J-${1050 + 3 * index}` },
    ...{ assignee: index % (STAFF.length + 1), age: lastVisit + random.between(620, 900), lastVisit, levels: [2, 5] },
    gauges: SPOTS.slice(0, 2 + (index % 4)).map((label, rank) => ({ label, crack: crack(1 / (rank + 1)) })),
  };
}

export const JOBS = [BASEMENT, CHURCH, MILL, ...ROUTINE.map(routineJob)];
