/** Reports carry the user id and no other personal or payment data. */
export interface CrashReporter {
  /** `userId` is null after sign-out. */
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
}
