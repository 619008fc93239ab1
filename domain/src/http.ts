export const API_BASE_PATH = '/api/v1';

/** Has the server's current time, so that deadlines do not depend on the device clock. */
export const SERVER_TIME_HEADER = 'x-server-time';
