const RouteMap = () => null;

export default RouteMap;
