// Crashlytics has no web version, and React has already logged the error to the console.
export function startCrashReports(): void {}

export function reportCrash(): void {}
