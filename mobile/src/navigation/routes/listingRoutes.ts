export const LISTING_ROUTES = {};
