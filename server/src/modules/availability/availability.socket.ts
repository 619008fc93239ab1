import type { ServerContext } from '../../lib/context';
import type { ServerSocket } from '../../lib/realtime';

export function registerAvailabilityEvents(context: ServerContext, socket: ServerSocket): void {}
