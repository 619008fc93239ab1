import {
  pino,
  stdSerializers,
  type DestinationStream,
  type Logger,
  type SerializedError,
} from 'pino';

/** Other fields can hold personal data or keys, as pg's `detail` and axios's `config` do. */
export function selectErrorFields(error: SerializedError): object {
  const { type, message, stack, code, table, constraint } = error;
  return { type, message, stack, code, table, constraint };
}

/** Writes JSON lines to `destination`, which defaults to stdout. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = { err: stdSerializers.wrapErrorSerializer(selectErrorFields) };
  return pino({ level, serializers }, destination);
}
