export const API_BASE_PATH = '/api/v1';

/** Carries the server's clock, so that deadlines are right on a phone whose clock is wrong. */
export const SERVER_TIME_HEADER = 'x-server-time';
