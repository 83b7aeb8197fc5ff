// Arguments for createPlanarRoute.
import { getPlanarTime } from './createPlanarRoute.js';

// prettier-ignore
export const PLANAR_RIDES = {
  straight: { corners: [[0, 0], [3000, 0]], stops: [[500, 0, 50], [1000, 0, 100], [2000, 0, 200]] },
  spur: { corners: [[0, 0], [1000, 0], [1000, 10], [0, 10]], stops: [[800, 0, 80], [200, 10, 181]] },
  depot: { corners: [[0, 0], [12000, 0], [12000, 5000]], stops: [[0, 0, 0], [6000, 0, 600], [12000, 0, 1200]] },
  terminus: { corners: [[0, 0, { waitS: 360 }], [3000, 0]], stops: [[1200, 0, 480]], dwells: [[0, 0, 0, 360]] },
  gaps: {
    corners: [[0, 0], [1000, 0], [1500, 0, { gap: 'PAUSE' }], [2000, 0], [5000, 0, { gap: 'OUTAGE' }], [6000, 0]],
    stops: [[500, 0, 50], [1000, 0, 100], [1800, 0, 180], [5500, 0, 550], [5900, 0, 590, { positionSource: 'ESTIMATED' }]],
  },
  lateTap: {
    corners: [[0, 0], [500, 0, { waitS: 20 }], [2000, 0]],
    stops: [[600, 0, 80, { arrivalTime: getPlanarTime(50), departureTime: getPlanarTime(70) }], [1500, 0, 170]],
    dwells: [[500, 0, 50, 70]],
  },
};
