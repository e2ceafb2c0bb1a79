const NONE = [];

export function useFittedLines() {
  return NONE;
}
