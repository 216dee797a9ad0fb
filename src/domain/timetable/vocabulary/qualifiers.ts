import { createWordList, Vocabulary } from './Vocabulary';

/** Followed by a number or letter, these name a group, room or period: "Group B", "Salle 12". */
export const NUMBERED_QUALIFIERS =
  createWordList(`group, groups, grp, gr, gp, g, l, t, section, sec, sect
  stream, cohort, batch, slot, groupe, gpe, gruppe, parallelgruppe, groep, grupp, ryhmä, grupa, skupina
  csoport, grupo, grup, gruppo, turma, turno, canale, группа, nhóm, kelas
  room, rm, hall, lecture hall, lecture theatre, building, bldg, floor, salle, amphi, amphithéâtre, bât
  raum, hörsaal, seminarraum, hs, zaal, lokaal, sal, rom, sala, aula, salón, terem, ауд
  week, weeks, wk, semester, term, trimester, session, s, fall, autumn, winter, spring, summer, ay
  semaine, semestre, séance, woche, kw, ws, ss, wise, sose, vecka, ht, vt, uke, uge, viikko, semana
  id, crn, ref, nr`);

/** Words that describe how a class is held, and name no module on their own. */
export const DELIVERY_WORDS =
  createWordList(`online, on campus, in person, face to face, live, remote
  virtual, hybrid, recorded, synchronous, asynchronous, zoom, teams, weekly, fortnightly, optional
  mandatory, mand, compulsory, required, extra, additional, rescheduled, repeat, makeup, embedded, only
  style, module, section, session, sessions, activity, event, day, small group, all, none, other, null, tba
  tbc, tbd, final, written, oral, am, pm, présentiel, distanciel, à distance, en ligne, intégré, écrit
  séance, standardgruppe, präsenz, schriftlich, schriftliche, mündlich, mündliche, schriftelijk
  skriftlig, muntlig, obligatorisk, distans, presencial, scritto, orale
  changed, moved, updated, amended, room change, time change, new room, new time, modifié, geändert
  raumänderung, gewijzigd, ändrad`);

export const HONORIFICS = createWordList(
  'dr, prof, professor, mr, mrs, mme, mlle, herr, frau, dott, dra, mgr, doc, univ.-prof',
);

/** Words that join a class type to what follows: "Übung zu Analysis", "Lecture with Sam Lee". */
export const CONNECTIVES = new Vocabulary<'conjunction' | 'other'>([
  ['conjunction', 'and, or, et, und, och, og, y'],
  [
    'other',
    `group, in, on, of, for, to, at, by, with, is, de, d, du, des, en, avec, zu, zur, zum, für, bei
    mit, van, med, con, di, del, della, da, do, z`,
  ],
]);
