import { Vocabulary } from './Vocabulary';

export const TEST_CLASS_TYPE = 'Test';
export const INDUCTION_CLASS_TYPE = 'Induction';

/** Class types that also occur in non-academic events. */
const GENERAL_CLASS_TYPES = [
  'Class',
  'Workshop',
  'Drop-in',
  'Revision',
  'Presentation',
  TEST_CLASS_TYPE,
  INDUCTION_CLASS_TYPE,
];

export function isAcademicClassType(classType: string | null): boolean {
  return classType !== null && !GENERAL_CLASS_TYPES.includes(classType);
}

/** Tests and inductions also fall outside teaching weeks, so they start and extend no term. */
export function isTeachingClass({ classType }: { classType?: string | null }): boolean {
  return classType !== TEST_CLASS_TYPE && classType !== INDUCTION_CLASS_TYPE;
}

/** Words that name a class type even beside a module's name, as in "Algebra Lecture". */
export const CLASS_TYPES = new Vocabulary([
  [
    'Lecture',
    `lecture, lectures, lec, lect, lectorial, guest lecture, sectional teaching, plenary
    vorlesung, vorlesungen, ringvorlesung, vorl, vo, vl, vu, cours magistral, cours, cm, hoorcollege, hc
    föreläsning, forelesning, forelesing, forelæsning, luento, luennot, luento-opetus, fyrirlestur
    wykład, wyk, přednáška, prednáška, előadás, predavanje, predavanja, loeng, paskaita, lekcija
    lezione, lezioni, clase magistral, clase teórica, aula teórica, лекция, лекція, лек, лк, διάλεξη, kuliah`,
  ],
  [
    'Seminar',
    `seminar, seminars, seminare, sem, proseminar, hauptseminar, oberseminar, blockseminar, séminaire
    seminario, seminarium, seminaari, seminář, szeminárium, seminari, konwersatorium, семинар, семінар`,
  ],
  [
    'Tutorial',
    `problem based learning, team based learning, small group teaching
    tutorial, tutorials, tut, tute, supervision, recitation, tutorium, tutorien, tutorat, tutoría, tutorato
    td, tds, ctd, travaux dirigés, werkcollege, werkgroep, instructie, handledning, lektion, veiledning`,
  ],
  [
    'Exercise class',
    `problem class, problems class, problem session, examples class, example class
    exercise class, exercise session, exercises, übung, übungen, uebung, uebungen, ue, zentralübung
    tutorübung, hörsaalübung, gruppenübung, tafelübung, übungsgruppe, exercices, oefeningen, oefenzitting
    övning, räkneövning, räknestuga, øving, teoriøving, regneøving, gruppeøving, øvinger, øvingstime, øvelse, øvelser, harjoitus, harjoitukset
    laskuharjoitus, ćwiczenia, cwi, ćw, cvičení, cvičenie, gyakorlat, vježbe, vaje, esercitazione, esercitazioni`,
  ],
  [
    'Lab',
    `lab, labs, laboratory, labprac, computer lab, computing lab, computer laboratory, labor, labo
    laborübung, rechnerübung, laboratoire, laboratorio, laboratorium, laboratori, laborator, laboration
    datorlaboration, datorövning, laboratuvar, td machine, tdm, tme, лабораторная работа, лабораторная, лаб, лр`,
  ],
  [
    'Practical',
    `practical, practicals, prac, pra, computer practical, practicum, computerpracticum
    praktikum, praktika, tp, travaux pratiques, prácticas, clase práctica, aula prática, pràctiques
    практическое занятие, практика, пр, пз`,
  ],
  ['Workshop', 'workshop, masterclass, workshops, computer workshop, wksp, wks, wrk, wsh'],
  ['Discussion', 'discussion, discussion section, dis, disc, precept'],
  [
    'Revision',
    'revision, revision class, revision lecture, review session, repetitorium, vragenuur',
  ],
  ['Drop-in', 'drop-in, office hours, office hour, help session, q&a, sprechstunde, fragestunde'],
  ['Class', 'class, classes, lesson, tanóra, undervisning, unterricht, ilv'],
  [
    TEST_CLASS_TYPE,
    `class test, classtest, in-class test, quiz, contrôle continu, testat, dugga
    kontrollskrivning, kolokwium, zárthelyi`,
  ],
]);

/** Words that name a class type only when they stand alone: "Category Theory" is a module. */
export const STANDALONE_CLASS_TYPES = new Vocabulary([
  [
    'Lecture',
    `theory, theorie, teoria, teórica, teórico, th, le, vi, college, curs, elmélet, lý thuyết
    讲座, 理论, 講義, 강의, הרצאה, محاضرة`,
  ],
  ['Seminar', 'se, ps, kon, colloquium, kolloquium, conference'],
  ['Tutorial', 'rec, wc, wg, instruction, pbl, tbl, cbl, תרגול'],
  ['Exercise class', 'exercise, problem solving, problemas, ex, applied, 演習, 习题课'],
  ['Lab', 'lb, 实验, 實驗, 実験, 上机, 실험, מעבדה'],
  [
    'Practical',
    'practice, pratique, práctica, prática, práctico, praktijk, pr, pl, thực hành, 실습',
  ],
  ['Workshop', 'atelier, taller, oficina'],
  ['Studio', 'studio, stu, crit'],
  ['Project', 'project, projet, projekt, proyecto, progetto, projeto, pro, scenario, group work'],
  ['Fieldwork', 'fieldwork, field trip, field work, excursion, exkursion'],
  ['Placement', 'placement, clinical, clinic, rotation, ward round'],
  ['Presentation', 'presentation, presentations, redovisning, screening, demonstration'],
  ['Class', 'teaching, course, kurs, clase, aula, lek, lektorat, les, ks, kv, opetus'],
  [TEST_CLASS_TYPE, 'test, tests, tst, assessment, cc, contrôle, interrogation, évaluation, toets'],
]);
