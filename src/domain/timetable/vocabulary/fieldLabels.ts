import { Vocabulary } from './Vocabulary';

/** `text` may hold anything, and `detail` holds nothing that identifies a module. */
export type FieldName = 'code' | 'module' | 'type' | 'category' | 'room' | 'text' | 'detail';

/** The labels that exporters write before a colon, as in "Module code: AB1234". */
export const FIELD_LABELS = new Vocabulary<FieldName>([
  [
    'code',
    `code, module code, module codes, course code, unit code, subject code, paper code, module id
    course id, course number, course no, code matière, code ue, code module, sigle, modulnummer
    modulcode, veranstaltungsnummer, lv-nr, lv-nummer, lva-nr, vakcode, cursuscode, kurskod, emnekode
    fagkode, kursuskode, kurssikoodi, kod przedmiotu, kód předmětu, tárgykód, código, codice, codi
    ders kodu, mã môn học, mã môn, mã học phần, kode, 课程代码, 课程号, 課號, 학수번호`,
  ],
  [
    'module',
    `module, modules, module(s), module name, module title, module description, course, courses
    course name, course title, unit, unit name, unit title, subject, subject name, paper
    matière, matières, enseignement, intitulé, modul, modulname, fach, veranstaltung, lehrveranstaltung
    vak, vaknaam, cursus, opleidingsonderdeel, kurs, kursnamn, kurs namn, kurs.grp, emne, emnenavn, fag
    kursus, kurssi, opintojakso, przedmiot, předmět, predmet, tárgy, tantárgy, asignatura, assignatura
    materia, disciplina, unidade curricular, insegnamento, corso, ders, предмет, дисциплина, môn học
    học phần, mata kuliah, 课程, 课程名称, 課程, 科目, 과목`,
  ],
  [
    'type',
    `type, event type, activity type, activity, class type, session type, teaching type, component
    schedule type, instructional format, format, event category, activité, nature, typ, art
    veranstaltungsart, werkvorm, activiteit, aktivitet, und.aktivitet, undervisningstyp, moment
    tyyppi, rodzaj, típus, tipo, tipus, тип, 类型`,
  ],
  ['category', 'category, categories, catégorie, kategorie'],
  [
    'room',
    `room, rooms, room(s), location, locations, location(s), venue, where, classroom, salle, salles
    lieu, local, raum, räume, ort, zaal, lokaal, locatie, lokal, lokale, sal, rom, tila, sala, místnost
    romnavn, lokalnamn, room name, terem, aula, salón, аудитория, phòng, ruang, 教室, 地点, 강의실`,
  ],
  [
    'text',
    'title, name, description, event, summary, titre, titel, tittel, título, rubrik, activity name',
  ],
  [
    'detail',
    `staff, staff member(s), lecturer, lecturers, lecturer(s), instructor, instructors, teacher
    teachers, tutor, tutors, professor, prof, presenter, group, groups, section, crn, id, time, date, week
    weeks, duration, note, notes, comment, campus, building, programme, program, level, credits
    enseignant, enseignants, intervenant, personnel, groupe, groupes, promotion, promotions, remarques
    dozent, dozenten, dozentin, lehrende, gruppe, docent, docenten, groep, lärare, personal, sign, grupp
    klass, studentgrupp, underviser, lærer, opettaja, ryhmä, prowadzący, grupa, oktató, profesor
    docente, grupo, turma, преподаватель, группа, giảng viên, dosen, 教师, 老师`,
  ],
]);
