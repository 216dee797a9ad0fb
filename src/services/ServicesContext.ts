import { createRequiredContext } from './createRequiredContext';
import type { Services } from './Services';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
