export const VERIFICATION_ROUTES = {};
