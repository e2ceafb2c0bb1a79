/** A phone's stack starts its own transition at once. */
export const useGoBackAtOnce = (navigation) => async () => navigation.goBack();

export const routeInView = (navigation) => navigation.getState().routes.at(-1);
