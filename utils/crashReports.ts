import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** An error's message may quote what someone typed, so only its kind and stack frames are sent. */
function withoutMessage(error: Error): Error {
  const frames = error.stack?.replace(error.message, '');
  return Object.assign(new Error(error.name), { stack: frames });
}

const hasFirebase = (): boolean => getApps().length > 0;

/** This and `reportCrash` do nothing in a build made without Firebase's files. */
export function startCrashReports(): void {
  if (!hasFirebase()) return;
  // Crashlytics takes over uncaught errors as it starts, so ours goes in front of its handler.
  getCrashlytics();
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    report(withoutMessage(error instanceof Error ? error : new Error()), isFatal),
  );
}

export function reportCrash(error: Error): void {
  if (hasFirebase()) recordError(getCrashlytics(), withoutMessage(error));
}
