// The values that differ between releases. docs/release.md describes each environment variable.
import { env } from 'node:process';

import { version } from './package.json';
import { releaseConfigurationSchema } from './src/services/AppConfiguration';

/** Returns the variable's value. A production build fails rather than ship `placeholder`. */
function readRequiredVariable(name: string, placeholder: string): string {
  const value = env[name];
  if (!value && env.EAS_BUILD_PROFILE === 'production') {
    throw new Error(`${name} must be set for a production build`);
  }
  return value || placeholder;
}

const sharePageUrl = readRequiredVariable('SHARE_PAGE_BASE_URL', 'https://notes.example.com');
const { origin, pathname } = new URL(sharePageUrl);
if (pathname !== '/') {
  throw new Error(`SHARE_PAGE_BASE_URL must have no path, received ${sharePageUrl}`);
}

export const releaseConfiguration = releaseConfigurationSchema.parse({
  version,
  applicationId: readRequiredVariable('APPLICATION_ID', 'com.example.uninotes'),
  scheme: 'uninotes',
  sharePageBaseUrl: origin,
  paidTierLaunchDate: env.PAID_TIER_LAUNCH_DATE || '2027-01-01',
  sentryDsn: env.SENTRY_DSN || undefined,
  termsUrl: readRequiredVariable('TERMS_URL', `${origin}/terms`),
  privacyPolicyUrl: readRequiredVariable('PRIVACY_POLICY_URL', `${origin}/privacy`),
  productIds: { monthly: 'plus_monthly', yearly: 'plus_yearly', yearPass: 'plus_year_pass' },
});
