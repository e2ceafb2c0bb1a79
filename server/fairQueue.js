/**
 * Shares `capacity` between senders, who take turns. If Ada queues thirty photos and Ben then sends one, Ben's is next.
 * One sender runs at most `perSender` tasks at once.
 *
 * Returns `inTurn({sender, weight}, task)`. A task starts when its weight, by default 1, fits beside those running.
 * Lighter tasks do not overtake it meanwhile, or it might never start.
 */
export function createFairQueue({ capacity, perSender = Infinity }) {
  const lines = new Map();
  let free = capacity;
  let turn = 0;

  function nextLine() {
    let next;
    for (const line of lines.values()) {
      const isReady = line.waiting.length > 0 && line.running < perSender;
      if (isReady && (!next || line.lastTurn < next.lastTurn)) next = line;
    }
    return next;
  }

  function startWhatFits() {
    for (let line = nextLine(); line && line.waiting[0].weight <= free; line = nextLine()) {
      const { weight, start } = line.waiting.shift();
      free -= weight;
      line.running++;
      line.lastTurn = ++turn;
      start();
    }
  }

  return async function inTurn({ sender, weight = 1 }, task) {
    // A newcomer goes just ahead of whoever was served last, and behind those who have waited longer.
    if (!lines.has(sender)) lines.set(sender, { waiting: [], running: 0, lastTurn: turn - 0.5 });
    const line = lines.get(sender);
    await new Promise((start) => {
      line.waiting.push({ weight, start });
      startWhatFits();
    });
    try {
      return await task();
    } finally {
      free += weight;
      if (--line.running + line.waiting.length === 0) lines.delete(sender);
      startWhatFits();
    }
  };
}
