import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** An error's message may quote what someone typed, so only its kind and stack frames are sent. */
function withoutMessage(error: Error): Error {
  const frames = error.stack?.replace(error.message, '');
  return Object.assign(new Error(error.name), { stack: frames });
}

/** Does nothing in a build made without Firebase's files. */
export function reportCrash(error: Error): void {
  if (getApps().length > 0) recordError(getCrashlytics(), withoutMessage(error));
}
