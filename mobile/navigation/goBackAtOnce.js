/** A phone's stack starts its own transition at once. */
export const goBackAtOnce = async (navigation) => navigation.goBack();

export const routeInView = (navigation) => navigation.getState().routes.at(-1);
