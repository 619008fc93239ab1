export const BOOKING_ROUTES = {};
