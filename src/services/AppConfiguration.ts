export interface AppConfiguration {
  version: string;
  platform: 'ios' | 'android';
  /** The custom URL scheme, without `://`. */
  scheme: string;
  /** The origin of the recipient page, without a trailing slash. Note links use the path `/n`. */
  sharePageBaseUrl: string;
  /** `YYYY-MM-DD`. A first launch before this date makes the student a legacy user. */
  paidTierLaunchDate: string;
  /** `false` when the build has no Sentry DSN, so that no report can be sent. */
  isDiagnosticsConfigured: boolean;
  termsUrl: string;
  privacyPolicyUrl: string;
  productIds: { monthly: string; yearly: string; yearPass: string };
}
