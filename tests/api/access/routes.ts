import { API_BASE_PATH } from '@zaure/domain/http';
import { API_ROUTES, SITE_ROUTES } from './routeTable';

function parseRouteTable(table, basePath: string) {
  return Object.entries(table).map(([name, access]) => {
    const [method, path] = name.split(' ');
    return { name, access, method: method.toLowerCase(), path: basePath + path };
  });
}

export const ROUTES = [
  ...parseRouteTable(API_ROUTES, API_BASE_PATH),
  ...parseRouteTable(SITE_ROUTES, ''),
];

export function fillPathParameters(path: string, idsBySegment) {
  return path.replace(/([\w-]+)\/:\w+/g, (_parameter, segment) => {
    if (!idsBySegment[segment])
      throw new Error(`idsBySegment has no id for "${segment}" in ${path}`);
    return `${segment}/${idsBySegment[segment]}`;
  });
}
