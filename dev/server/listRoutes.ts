import type { Router } from 'express';

function isRouter(handler: object): handler is Router {
  return 'stack' in handler;
}

/** Lists routes as 'GET /listings/:id'. Nested routers must be mounted without a path. */
export function listRoutes(router: Router, basePath = ''): string[] {
  const routes = router.stack.flatMap(({ route, handle }) => {
    if (!route) return isRouter(handle) ? listRoutes(handle, basePath) : [];
    return route.stack.map(({ method }) => `${method.toUpperCase()} ${basePath}${route.path}`);
  });
  return [...new Set(routes)];
}
