import * as z from 'zod/mini';

export type OmissionKind = 'drawing' | 'image' | 'pdf';

/** What the notes in a backup refer to and the backup does not hold. */
export const omissionsSchema = z.object({
  drawingCount: z.number(),
  imageCount: z.number(),
  pdfCount: z.number(),
});

export type Omissions = z.infer<typeof omissionsSchema>;

export function countByKind(items: readonly { kind: OmissionKind }[]): Omissions {
  const countKind = (kind: OmissionKind): number =>
    items.filter((item) => item.kind === kind).length;
  return {
    drawingCount: countKind('drawing'),
    imageCount: countKind('image'),
    pdfCount: countKind('pdf'),
  };
}

export function hasOmissions({ drawingCount, imageCount, pdfCount }: Omissions): boolean {
  return drawingCount + imageCount + pdfCount > 0;
}
