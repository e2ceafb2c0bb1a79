:root {
  --bs-body-bg: var(--card);
  --bs-body-color: var(--ink);
  --bs-emphasis-color: var(--ink);
  --bs-secondary-color: var(--secondary);
  --bs-tertiary-bg: var(--neutralTint);
  --bs-secondary-bg: var(--pressed);
  --bs-border-color: var(--border);
  --bs-border-radius: 8px;
  --bs-form-invalid-color: var(--danger);
  --bs-form-invalid-border-color: var(--danger);
}
body {
  background: var(--page);
  overflow-wrap: anywhere;
}
main {
  max-width: 1040px;
}
main.narrow {
  max-width: 560px;
}
a,
.card-title {
  color: var(--accent);
}
.card {
  border: 0;
  border-radius: 10px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 12%);
}
.card-title {
  font-weight: 700;
}
.btn,
.form-control {
  min-height: 48px;
}
.btn {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  font-weight: 600;
}
.btn-primary {
  --bs-btn-bg: var(--accentFill);
  --bs-btn-border-color: var(--accentFill);
}
.btn-outline-primary {
  --bs-btn-color: var(--accent);
  --bs-btn-border-color: var(--accent);
}
.form-control::placeholder {
  color: var(--placeholder);
}
.form-control::file-selector-button {
  min-height: 46px;
}
.form-label {
  font-weight: 700;
}
.problem {
  color: var(--danger);
}
.alert-danger {
  color: var(--danger);
  background: var(--dangerTint);
  border-color: var(--danger);
}
.sent {
  color: var(--success);
}
.verdict {
  background: var(--accentTint);
}
dd {
  flex: 0 0 auto;
  max-width: 60%;
}
.comment {
  white-space: pre-wrap;
}
.thumb {
  width: 100px;
  height: 100px;
  object-fit: cover;
  border-radius: 8px;
}

.table {
  --bs-border-color: var(--divider);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  overflow-wrap: normal;
}
.table.table-borderless > tbody {
  break-inside: avoid;
  border-top: 1px solid var(--divider);
}
.table td[colspan],
.table .label {
  overflow-wrap: anywhere;
}
.table th {
  color: var(--secondary);
}
.table tbody th {
  color: var(--ink);
  font-weight: 400;
}

/* A long label wraps, and cannot push the figures out of view. Only very large text makes the table scroll. */
.overview .label a {
  display: inline-block;
  min-width: 5em;
}
.overview .figure-column {
  width: 5.9em;
}
.overview .word-column {
  width: 10.5em;
}
.overview .date-column {
  width: 8em;
}
.mark-of-level {
  flex: none;
}
.level {
  color: var(--secondary);
}
.level-red {
  color: var(--danger);
}
.level-amber {
  color: var(--warning);
}
.level-green {
  color: var(--success);
}
.state {
  background: var(--neutralTint);
}
.state-red {
  background: var(--dangerTint);
}
.state-amber {
  background: var(--warningTint);
}
.state-green {
  background: var(--successTint);
}
.lines > li {
  padding: 0.5rem 0;
  border-top: 1px solid var(--divider);
}
.plan .tag text {
  fill: var(--onFill);
  text-anchor: middle;
}
.plan svg {
  display: block;
  width: 100%;
  max-height: 760px;
  overflow: visible;
}

/* Positions in a chart are percentages, so it takes any width while its text and lines keep their size. */
.chart {
  margin: 0 0 1rem;
  break-inside: avoid;
}
.chart > div {
  padding: 28px 16px 42px 48px;
}
.chart > div > svg {
  display: block;
  width: 100%;
  height: 180px;
}
.chart svg {
  overflow: visible;
}
.chart text {
  font-size: 12px;
}
.chart path {
  vector-effect: non-scaling-stroke;
}
.chart .key {
  margin-right: 4px;
}
figure .wide {
  display: none;
}

@media (max-width: 359px) {
  .table {
    font-size: 0.75rem;
  }
  .table .small {
    font-size: inherit;
  }
}

@media (min-width: 768px) {
  .chart > div > svg {
    height: 250px;
  }
  figure .wide {
    display: block;
  }
  figure .narrow {
    display: none;
  }
}

@media (min-width: 992px) {
  .overview .figure-column {
    width: 6.4em;
  }
}

@media print {
  body {
    background: none;
    font-size: 10pt;
  }
  main.container {
    max-width: none;
  }
  a {
    color: inherit;
    text-decoration: none;
  }
  .card {
    display: block;
    box-shadow: none;
    border-top: 1px solid var(--border);
    border-radius: 0;
  }
  .card-body {
    padding-inline: 0;
  }
  .chart > div > svg {
    height: 180px;
  }
  .verdict,
  figure,
  .summary {
    break-inside: avoid;
  }
  .summary,
  h3 {
    break-after: avoid;
  }
}
