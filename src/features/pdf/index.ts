import type { FeatureDefinition } from '@/ui/navigation/FeatureDefinition';

import { PdfHost } from './PdfHost';

export { PdfView } from './PdfView';

export const pdfFeature: FeatureDefinition = { hosts: [PdfHost] };
