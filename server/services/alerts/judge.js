/** Called in the transaction that wrote the readings, once their gauges are up to date. */
export async function judgeReadings() {}

/** Called in the transaction that created, edited or deleted thresholds, after they and any readings are written. */
export async function afterRulesChanged() {}
