/** One timetabled session of a module. */
export interface ModuleClass {
  id: string;
  moduleId: string;
  /** As displayed: "Lecture", "Lab". */
  classType: string | null;
  location: string | null;
  startsAt: Date;
  endsAt: Date;
}
