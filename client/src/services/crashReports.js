import Constants from 'expo-constants';

const PRIVATE_TEXT = [/\?\S+/g, /\S+@\S+/g, /-?\d{2}\.\d{2,}/g, /[\w-]{22,}/g];

const scrub = (text) => PRIVATE_TEXT.reduce((clean, pattern) => clean.replace(pattern, '…'), text);

/** Takes out what could hold coordinates, search text, an e-mail address or a token. */
export function scrubReport({
  request,
  user,
  breadcrumbs,
  extra,
  transaction,
  message,
  ...report
}) {
  for (const exception of report.exception?.values ?? [])
    exception.value &&= scrub(exception.value);
  return report;
}

let started;

/** Without a DSN, Sentry is never loaded. A report that cannot be sent is dropped. */
export function startCrashReports() {
  const dsn = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return;
  started = import('@sentry/react-native').then(
    (Sentry) => {
      Sentry.init({
        dsn,
        sendDefaultPii: false,
        maxBreadcrumbs: 0,
        enableAutoSessionTracking: false,
        beforeSend: scrubReport,
      });
      return Sentry;
    },
    () => null,
  );
}

export const reportCrash = (error) => started?.then((Sentry) => Sentry?.captureException(error));
