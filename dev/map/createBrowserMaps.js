/** Returns the browser's `maps` adapter. Without a MapView, the app draws its grid view. */
export const createBrowserMaps = () => ({ MapView: null });
