import Constants from 'expo-constants';

const PRIVATE_TEXT = [/\?\S+/g, /\S+@\S+/g, /-?\d{2}\.\d{2,}/g, /[\w-]{22,}/g];

const scrub = (text) => PRIVATE_TEXT.reduce((clean, pattern) => clean.replace(pattern, '…'), text);

/** Takes out what could hold coordinates, search text, an e-mail address or a token. */
function scrubReport({ request, user, breadcrumbs, extra, transaction, message, ...report }) {
  for (const exception of report.exception?.values ?? [])
    exception.value &&= scrub(exception.value);
  return report;
}

let sentry = null;

/** Without a DSN, Sentry is never loaded. A report that cannot be sent is dropped. */
export async function startCrashReports() {
  const dsn = Constants.expoConfig?.extra?.sentryDsn;
  if (!dsn) return;
  sentry = await import('@sentry/react-native').catch(() => null);
  sentry?.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubReport,
  });
}

export const reportCrash = (error) => sentry?.captureException(error);
