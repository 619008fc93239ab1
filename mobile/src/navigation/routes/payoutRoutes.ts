export const PAYOUT_ROUTES = {};
