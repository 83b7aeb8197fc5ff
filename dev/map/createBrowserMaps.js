import BrowserMapView from './BrowserMapView.js';

/** Returns the browser's `maps` adapter, which draws `town` with MapLibre. */
export function createBrowserMaps({ basemap, attribution }) {
  // MapLibre's worker reads the URL itself, so opening a map does not copy the town again.
  const basemapUrl = URL.createObjectURL(new Blob([JSON.stringify(basemap)]));
  const MapView = (props) => (
    <BrowserMapView {...props} basemapUrl={basemapUrl} attribution={attribution} />
  );
  return { MapView };
}
