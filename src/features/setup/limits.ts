export const MAX_GOAL_TARGET = 500;
