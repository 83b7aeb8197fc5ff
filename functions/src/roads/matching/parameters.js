// The one parameter set of the matcher. A cost is a negative natural log of a probability.

// Position error: a slow drift, plus noise that is independent between fixes.
export const DEFAULT_ACCURACY_M = 10;
export const SIGMA_PER_ACCURACY = 0.7;
export const CENTERLINE_SIGMA_M = 3;
export const DRIFT_TIME_S = 45;
export const MIN_NOISE_SIGMA_M = 1;
export const OUTLIER_SIGMA_M = 40;
export const OUTLIER_COST = 6;
export const ROAD_RADIUS_M = 15;
export const ROAD_RADIUS_SIGMAS = 4;

// Motion.
export const OBSERVATION_SPACING_M = 15;
export const SPEED_SIGMA_MPS = 0.5;
export const ACCELERATION_DENSITY = 1;
export const CHORD_SIGMA_FRACTION = 0.3;
export const MAX_GAP_M = 30000;

// Route choice. The arrays are indexed by RoadClass.
export const CLASS_COSTS_PER_M = [0, 0.005, 0.015, 0.03];
export const CLASS_ENTRY_COSTS = [0, 1, 2.5, 4];
export const WRONG_WAY_COST_PER_M = 0.06;
export const WRONG_WAY_ENTRY_COST = 7;
export const TURN_COST = 2;
export const U_TURN_COST = 10;
export const DEAD_END_U_TURN_COST = 3;
export const OFF_ROAD_SWITCH_COST = 12;
export const OFF_ROAD_COST = 2;
export const OFF_ROAD_COST_PER_M = 0.06;

// Search.
export const BEAM_WIDTH = 12;
export const MAX_HYPOTHESIS_COUNT = 30;
