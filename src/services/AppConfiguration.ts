import * as z from 'zod/mini';

/** The values that release.config.ts embeds in a build. */
export const releaseConfigurationSchema = z.object({
  version: z.string(),
  /** The iOS bundle identifier and the Android package name. */
  applicationId: z.string(),
  /** The custom URL scheme, without `://`. */
  scheme: z.string(),
  /** The origin of the recipient page, without a trailing slash. Note links use the path `/n`. */
  sharePageBaseUrl: z.url(),
  /** `YYYY-MM-DD`. A first launch before this date makes the student a legacy user. */
  paidTierLaunchDate: z.iso.date(),
  sentryDsn: z.optional(z.url()),
  termsUrl: z.url(),
  privacyPolicyUrl: z.url(),
  productIds: z.object({ monthly: z.string(), yearly: z.string(), yearPass: z.string() }),
});

type ReleaseConfiguration = z.infer<typeof releaseConfigurationSchema>;

export interface AppConfiguration extends Omit<
  ReleaseConfiguration,
  'applicationId' | 'sentryDsn'
> {
  platform: 'ios' | 'android';
  /** `false` when the build has no Sentry DSN, so that no report can be sent. */
  isDiagnosticsConfigured: boolean;
}
