// The matcher's one parameter set. A cost is the negative natural logarithm of a probability.

// Position error is a slow drift, plus noise that is independent between fixes.
export const MAX_ACCURACY_M = 50;
export const SIGMA_PER_ACCURACY = 0.7;
/** Lanes and map errors separate a bus from the mapped line, however accurate its fixes are. */
export const CENTERLINE_SIGMA_M = 5;
export const DRIFT_TIME_S = 25;
export const MIN_NOISE_SIGMA_M = 1;
/** The drift variance is scaled, within these limits, to what the last observations showed. */
export const MIN_VARIANCE_SCALE = 0.5;
export const MAX_VARIANCE_SCALE = 3;
export const VARIANCE_WINDOW_LENGTH = 60;
/** A fix further than ROAD_RADIUS_M plus ROAD_RADIUS_SIGMAS beside a road is not on it. */
export const ROAD_RADIUS_M = 15;
export const ROAD_RADIUS_SIGMAS = 3;

// Among tall buildings, reception degrades: drift exceeds the reported accuracy for minutes.
export const DEGRADED_SIGMA_PER_ACCURACY = 2;
export const MAX_DEGRADED_SIGMA_M = 40;
export const DEGRADED_RADIUS_SIGMAS = 2.6;
export const DEGRADED_DRIFT_TIME_S = 40;
export const DEGRADED_START_COST = 6;
// With the cost of a road these match the off-road costs, so that the shape of a stretch decides
// between the two, and its length does not.
export const DEGRADED_COST = 2;
export const DEGRADED_COST_PER_M = 0.05;

// A reflected signal displaces several consecutive fixes.
export const OUTLIER_SIGMA_M = 40;
export const OUTLIER_START_COST = 3;
export const MAX_JUMP_COST = 8;
export const MAX_OUTLIER_DURATION_S = 15;

// The variance of the distance driven in t seconds: from speeds, ODOMETER_DENSITY * t plus
// ACCELERATION_DENSITY * t³ / 12; from positions, that of their errors and of unseen bends.
export const ODOMETER_DENSITY = 4;
export const ACCELERATION_DENSITY = 1.5;
/** Bends add this fraction of the straight line, in full after BEND_TIME_S. */
export const BEND_SIGMA_FRACTION = 0.3;
export const BEND_TIME_S = 12;
/** How much a right angle as driven differs in length from the mapped one. */
export const CORNER_SIGMA_M = 4;

// A route between two waypoints may exceed the straight line by these limits on length and speed.
export const MAX_DETOUR_FACTOR = 2;
export const MAX_DETOUR_M = 300;
export const MAX_DETOUR_SPEED_MPS = 10;

// Route choice. The arrays are indexed by RoadClass; a bus road costs nothing.
export const CLASS_COSTS_PER_M = [0.007, 0.009, 0.012, 0.022];
export const CLASS_ENTRY_COSTS = [0, 2, 3, 5];
export const WRONG_WAY_COST_PER_M = 0.04;
export const WRONG_WAY_ENTRY_COST = 8;
/** Only fixes within this fraction of the usual radius show that a bus drove the wrong way. */
export const WRONG_WAY_RADIUS_FRACTION = 0.5;
/** The costs of a right angle at a junction, and between junctions. */
export const TURN_COST = 1.2;
export const BEND_COST = 0.5;
/** The cost of a right angle that fixes and map cannot both confirm: off road, or degraded. */
export const UNCONFIRMED_TURN_COST = 4;
export const U_TURN_COST = 10;
/** A U-turn costs this much less after a halt of LAYOVER_S. */
export const LAYOVER_U_TURN_DISCOUNT = 4;
export const LAYOVER_S = 120;
export const DEAD_END_U_TURN_COST = 3;
export const OFF_ROAD_SWITCH_COST = 10;
export const OFF_ROAD_COST = 2;
export const OFF_ROAD_COST_PER_M = 0.06;

// Search effort.
export const OBSERVATION_SPACING_M = 20;
export const OBSERVATION_INTERVAL_S = 6;
/** Where the track is straight within STRAIGHT_TOLERANCE_M, observations are this far apart. */
export const STRAIGHT_SPACING_M = 150;
export const STRAIGHT_INTERVAL_S = 8;
export const STRAIGHT_TOLERANCE_M = 3;
export const NARROW_BEAM_WIDTH = 4.5;
export const WIDE_BEAM_WIDTH = 15;
export const RECOVERY_BEAM_WIDTH = 20;
/** The costs of three consecutive observations above which each wider beam is used. */
export const WIDENING_COST = 12;
export const RECOVERY_COST = 18;
/** A drift across the road of this many sigmas also calls for the recovery beam. */
export const RECOVERY_SIGMAS = 3;
export const MAX_CANDIDATE_COUNT = 30;
