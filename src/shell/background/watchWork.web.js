/** No watch pairs with a browser. */
export const feedWatch = () => {};
