export const RENTAL_REQUEST_ROUTES = {};
