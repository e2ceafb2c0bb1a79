/** Something about a file that its user can put right. `field` names the option that would, and `choices` its values. */
export class FileProblem extends Error {
  constructor(message, field = 'file', choices = undefined) {
    super(message);
    Object.assign(this, { field, choices });
  }
}

const LONGEST_QUOTE = 40;

export function quoted(cell) {
  const text = String(cell).replace(/\s+/g, ' ');
  return `“${text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text}”`;
}

export const quotedList = (names) =>
  names.slice(0, 30).map(quoted).join(', ') + (names.length > 30 ? ` and ${names.length - 30} more` : '');
