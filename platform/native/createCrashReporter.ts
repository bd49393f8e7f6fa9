import * as Sentry from '@sentry/react-native';
import type {CrashReporter} from '../../src/services/CrashReporter';

/** What an error's message might quote. */
const PRIVATE_TEXT = [
  /[^\s"'<>]+@[^\s"'<>]+/g, // an e-mail address
  /[\w+/=%-]{32,}/g, // a key or a token
  /-?\d+\.\d{3,}/g, // a coordinate
  /\+?\d[\d ,.()-]{5,}\d/g, // a phone number, or a list of bytes
];

const redact = (text?: string) =>
  text &&
  PRIVATE_TEXT.reduce((kept, secret) => kept.replace(secret, '[hidden]'), text);

function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  delete event.breadcrumbs;
  delete event.extra;
  delete event.request;
  delete event.user;
  event.message = redact(event.message);
  for (const exception of event.exception?.values ?? []) {
    exception.value = redact(exception.value);
  }
  return event;
}

/** The car must open whatever becomes of the reporter. */
function harmlessly(report: () => void): void {
  try {
    report();
  } catch {
    // There is nowhere left to report it.
  }
}

/** With no DSN, Sentry is never started and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    harmlessly(() =>
      Sentry.init({
        dsn,
        sendDefaultPii: false,
        beforeSend: scrub,
        // Native crashes bypass `beforeSend`, so no trail may be kept at all.
        maxBreadcrumbs: 0,
        enableAutoBreadcrumbTracking: false,
        enableNetworkBreadcrumbs: false,
      }),
    );
  }

  return {
    capture: (error, vehicleId) =>
      harmlessly(() =>
        Sentry.captureException(
          error,
          vehicleId ? {tags: {vehicleId}} : undefined,
        ),
      ),
    setVehicle: vehicleId =>
      harmlessly(() => Sentry.setTag('vehicleId', vehicleId ?? 'none')),
  };
}
