// The matcher's one parameter set. A cost is the negative natural logarithm of a probability.

// Position error is a slow drift, plus noise that is independent between fixes.
export const DEFAULT_ACCURACY_M = 10;
export const MAX_ACCURACY_M = 50;
export const SIGMA_PER_ACCURACY = 0.7;
/** Lanes and map errors separate a bus from the mapped line, however accurate its fixes are. */
export const CENTERLINE_SIGMA_M = 5;
export const DRIFT_TIME_S = 25;
export const MIN_NOISE_SIGMA_M = 1;
/** A fix further than ROAD_RADIUS_M plus ROAD_RADIUS_SIGMAS beside a road is not on it. */
export const ROAD_RADIUS_M = 15;
export const ROAD_RADIUS_SIGMAS = 3;

// A reflected signal displaces several consecutive fixes.
export const OUTLIER_SIGMA_M = 40;
export const OUTLIER_START_COST = 3;
export const MAX_JUMP_COST = 8;
export const MAX_OUTLIER_DURATION_S = 15;

// The variance of the distance driven in t seconds: from speeds, ODOMETER_DENSITY * t plus
// ACCELERATION_DENSITY * t³ / 12; from positions, the square of a fraction of their distance.
export const ODOMETER_DENSITY = 4;
export const ACCELERATION_DENSITY = 1.5;
export const CHORD_SIGMA_FRACTION = 0.3;

// A route between two waypoints may exceed the straight line by these limits on length and speed.
export const MAX_DETOUR_FACTOR = 2;
export const MAX_DETOUR_M = 300;
export const MAX_DETOUR_SPEED_MPS = 10;

// Route choice. The arrays are indexed by RoadClass; a bus road costs nothing.
export const CLASS_COSTS_PER_M = [0.007, 0.009, 0.012, 0.022];
export const CLASS_ENTRY_COSTS = [0, 2, 3, 5];
export const WRONG_WAY_COST_PER_M = 0.04;
export const WRONG_WAY_ENTRY_COST = 8;
/** The costs of a right angle at a junction, and between junctions. */
export const TURN_COST = 1.2;
export const BEND_COST = 0.5;
export const U_TURN_COST = 10;
export const DEAD_END_U_TURN_COST = 3;
export const OFF_ROAD_SWITCH_COST = 10;
export const OFF_ROAD_COST = 2;
export const OFF_ROAD_COST_PER_M = 0.06;

// Search effort.
export const OBSERVATION_SPACING_M = 20;
export const OBSERVATION_INTERVAL_S = 6;
export const NARROW_BEAM_WIDTH = 4.5;
export const WIDE_BEAM_WIDTH = 15;
/** The beam widens when three consecutive observations cost more than this. */
export const WIDENING_COST = 12;
export const MAX_CANDIDATE_COUNT = 30;
