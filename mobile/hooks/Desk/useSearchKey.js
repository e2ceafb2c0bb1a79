/** A phone or tablet has no keys of its own to listen for. */
export function useSearchKey() {}
