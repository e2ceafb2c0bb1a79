export function useSensorLink() {
  return { check: async () => {}, link: async () => {} };
}
