export const SUPPORT_ROUTES = {};
