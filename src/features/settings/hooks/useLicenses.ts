import { useQuery } from '@tanstack/react-query';
import * as z from 'zod/mini';

const licenseSchema = z.object({ name: z.string(), licenseId: z.string(), text: z.string() });
const licensesSchema = z.object({
  fonts: z.array(licenseSchema),
  libraries: z.array(licenseSchema),
});

export type License = z.infer<typeof licenseSchema>;

type Licenses = z.infer<typeof licensesSchema>;

async function loadLicenses(): Promise<Licenses> {
  const { LICENSES_JSON } = await import('@/generated/licenses');
  return licensesSchema.parse(JSON.parse(LICENSES_JSON));
}

export function useLicenses(): Licenses | undefined {
  return useQuery({ queryKey: ['licenses'], queryFn: loadLicenses, throwOnError: true }).data;
}
