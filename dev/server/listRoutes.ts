import type { Router } from 'express';

function isRouter(handler: object): handler is Router {
  return 'stack' in handler;
}

/** Lists routes as 'GET /listings/:id'. The mount path of a nested router is omitted. */
export function listRoutes(router: Router, basePath = ''): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return isRouter(handle) ? listRoutes(handle, basePath) : [];
    // A route has one layer for each of its handlers.
    const methods = new Set(route.stack.map(({ method }) => method.toUpperCase()));
    return [...methods].map((method) => `${method} ${basePath}${route.path}`);
  });
}
