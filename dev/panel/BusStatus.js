import { useSyncExternalStore } from 'react';

const REFRESH_INTERVAL_MS = 200;

function subscribeToInterval(listener) {
  const handle = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(handle);
}

function describeProgress({ ride, rideTime }) {
  if (rideTime >= ride.fixes.at(-1).fixTimestamp) return 'The bus has reached the end.';
  if (ride.fileName) return `The bus drives ${ride.fileName}.`;
  const stop = ride.truth.stops.find(
    ({ isServed, departureTime }) => isServed && departureTime > rideTime
  );
  if (!stop) return 'No more stops.';
  return `${stop.arrivalTime <= rideTime ? 'At stop' : 'Next stop'}: ${stop.name}`;
}

/** Says where the simulated `bus` is, and so when to tap Add Stop. */
const BusStatus = ({ bus }) => {
  const text = useSyncExternalStore(subscribeToInterval, () => describeProgress(bus.getProgress()));
  return <p className="dev-status">{text}</p>;
};

export default BusStatus;
