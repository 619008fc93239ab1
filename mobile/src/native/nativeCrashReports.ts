import * as Sentry from '@sentry/react-native';

/** In order: an email address can be inside a query, and can contain a phone number. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\?[\w%[\]]+=\S*/g, '?[query]'],
  [/[^\s@'"]{1,64}@[^\s@'"]+\.\w+/g, '[email]'],
  [/\+?\d(?:[\s().-]{0,2}\d){7,}/g, '[number]'],
];

/** The message of an error can quote the value that caused it. */
function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
  );
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  // The native SDK fills user with an installation id, and extra has any thrown plain object.
  delete event.user;
  delete event.extra;
  delete event.request;
  delete event.breadcrumbs;
  // device.name often contains the user's name.
  delete event.contexts?.device?.name;
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= redactText(exception.value);
  }
  return event;
}

/** Reports uncaught errors, unhandled rejections and native crashes. Does nothing without a DSN. */
export function startCrashReporting(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs, touches and console text. Unlike beforeSend, this option also applies
    // to the reports that the native SDK sends by itself.
    maxBreadcrumbs: 0,
    // A session would report every launch, with the installation id.
    enableAutoSessionTracking: false,
    beforeSend: removePersonalData,
  });
}

/** Sentry drops the error unless startCrashReporting was given a DSN. */
export function reportNativeRenderError(error: unknown, componentStack: string): void {
  Sentry.captureException(error, { contexts: { react: { componentStack } } });
}
