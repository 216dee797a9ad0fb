/** The parameters of every screen. Each feature adds its screens by module augmentation. */
export interface RouteParams {
  ThisWeek: undefined;
  /** `startDate` is the first day of the week to show. */
  Timetable: { startDate: string } | undefined;
  Todos: undefined;
  Exams: undefined;
  Settings: undefined;
}

export interface ScreenProps<Name extends keyof RouteParams> {
  route: { params: RouteParams[Name] };
}
