import { getGradeScale, getRegionalScaleId, type GradeScale } from '@/domain/grades/gradeScale';
import { useAppContext } from '@/hooks/AppContextProvider';
import { useSettings } from '@/hooks/CoreDataProvider';

/** Returns the student's scale, or else their region's. */
export function useGradeScale(): GradeScale {
  const { gradeScaleId, gradeBoundaries } = useSettings();
  const { deviceSettings } = useAppContext().services;
  const scaleId = gradeScaleId ?? getRegionalScaleId(deviceSettings.getRegionCode());
  return getGradeScale(scaleId, gradeBoundaries);
}
