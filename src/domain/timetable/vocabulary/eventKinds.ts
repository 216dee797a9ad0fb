import { createWordList, Vocabulary } from './Vocabulary';

export type KindKeyword = 'cancellation' | 'nonTeaching' | 'deadline' | 'exam';

/** Words that make an event something other than a class. Earlier lists win among compounds. */
export const KIND_KEYWORDS = new Vocabulary<KindKeyword>([
  [
    'cancellation',
    `cancelled, canceled, postponed, no class, no classes, no lecture, no lectures, no lab
    no tutorial, no seminar, no teaching, annulé, annulée, annulation, pas de cours, abgesagt, entfällt
    fällt aus, ausfall, geannuleerd, vervalt, inställd, inställt, avlyst, aflyst, peruttu, odwołane
    zrušeno, elmarad, cancelado, cancelada, annullata, annullato, отменено, 休講, 停课, 휴강`,
  ],
  [
    'nonTeaching',
    `holiday, holidays, vacation, break, recess, closed, closure, reading week, reading day
    study week, study day, revision week, consolidation week, academic week, teaching week, swotvac
    non-teaching, blackout, self study, self studies, independent study, private study, christmas
    easter, thanksgiving, good friday, first day, last day, term starts, term ends, term begins
    start of term, end of term, classes begin, classes end, freshers
    enrolment, enrollment, registration, graduation, open day, careers fair, career fair, grading, marking
    vacances, férié, fériés, congé, congés, fermeture, réunion, soutenance, soutenances
    banalisé, banalisée, autonomie, toussaint, noël, pâques, relâche, interruption
    *ferien, *feiertag, vorlesungsfrei*, selbststudium, *einsicht, *anmeldung, prüfungswoche
    prüfungszeitraum, prüfungsphase, klausurphase, klausurwoche, weihnacht*
    *vakantie, feestdag, zelfstudie, onderwijsvrij, lesvrij, *inzage, tentamenweek, tentamenperiode
    självstudier, *anmälan, tentamensperiod, helgdag, jullov, påsklov, ferie, juleferie, påskeferie
    helligdag, selvstudium, selvstudie, egenstudie, eksamensperiode, loma, tenttiviikko
    vacaciones, festivo, feriado, no lectivo, férias, vacanza, vacanze, festività, sospensione
    wakacje, dzień wolny, święto, prázdniny, svátek, szünet, tatil, каникулы, выходной
    nghỉ, *放假*, *假期*, 祝日, 休日, 공휴일`,
  ],
  [
    'deadline',
    `due, due date, deadline, deadlines, hand-in, handin, submission, submit, closes
    abgabe*, *abgabe, fällig, date limite, à rendre, rendu, échéance, inleveren, inlämning, innlevering
    aflevering, frist, palautus, entrega, fecha límite, prazo, consegna, scadenza, termin oddania
    odevzdání, határidő, дедлайн, hạn nộp, *截止*, *締切*, 마감`,
  ],
  [
    'exam',
    `exam, exams, examination, examinations, midterm, midterms, mid-term, midsem, endsem, resit
    re-sit, retake, re-exam, osce, osces, ospe, viva, examen, examens, partiel, partiels, rattrapage
    épreuve, devoir surveillé, contrôle terminal, contrôle final, *klausur, prüfung, pruefung
    modulprüfung, abschlussprüfung, zwischenprüfung, nachprüfung, wiederholungsprüfung, teilprüfung
    prüfungstermin, *tentamen, herkansing, herexamen, tenta, omtenta, *eksamen, *tentti, välikoe, lokapróf
    egzamin, zkouška, skúška, *vizsga, ispit, izpit, eksam, egzaminas, esame, esami, appello, prova scritta
    convocatoria ordinaria, convocatoria extraordinaria
    exame, parcial, sınav, sınavı, vize, bütünleme, экзамен, іспит, εξέταση, thi cuối kỳ, thi giữa kỳ
    lịch thi, ujian, peperiksaan, *考试*, *考試*, *試験*, 시험, 중간고사, 기말고사, امتحان, מבחן, בחינה`,
  ],
]);

/** Words of the events that precede teaching. They also occur in the topic of a first lecture. */
export const INDUCTION_WORDS =
  createWordList(`induction, orientation, welcome, o-week, safety briefing, meet your, meet the
  rentrée, accueil, einführungsveranstaltung, vorbesprechung, *begrüßung, orientierung*, o-woche, vorkurs
  introductiedag, introductieweek, upprop, studiestart, bienvenida, acogida, accoglienza, acolhimento`);

/** Subjects whose words are otherwise class types, exam words or deadline words. */
export const SUBJECT_PHRASES =
  createWordList(`group theory, group project, theory and practice, theorie und praxis, teaching practice
  social class, working class, clinical practice
  studio practice, due process, due diligence, examen philosophicum, examen facultatum`);

/** Words that name an exam only when they stand alone: "Final Year Project" is a module. */
export const STANDALONE_EXAM_WORDS = createWordList(
  'final, finals, prelim, ds, prova, koe, thi, ck, gk, cuối kỳ, giữa kỳ, uts, uas',
);

/** Beside an exam word, these name something about an exam and not a sitting. */
export const EXAM_MODIFIERS = new Vocabulary<'nonTeaching' | 'preparation'>([
  [
    'nonTeaching',
    `week, weeks, period, season, block, begin, begins, end of exams, check-in, sign-up, registration
    register, results, feedback, review, inspection, viewing, board, briefing, info
    timetable, semaine, période, inscription, consultation, correction, anmeldung, einsicht, inzage
    anmälan, periodo, semana, revisión de examen`,
  ],
  [
    'preparation',
    `revision, prep, preparation, practice, technique, skills, q&a, vorbereitung
    voorbereiding, repaso`,
  ],
]);

/** The `EXAM_MODIFIERS` that also end the names of subjects: "Judicial Review", "Study Skills". */
export const SUBJECT_ENDINGS = createWordList(
  'review, practice, skills, technique, period, inspection, consultation, feedback, preparation',
);

export const CHECK_IN_WORDS = createWordList(
  'check-in, checkin, sign-in, registration, arrival, briefing',
);

/** Words of a sitting for students who failed or missed the first one. */
export const RESIT_WORDS =
  createWordList(`resit, resits, re-sit, retake, retakes, re-exam, re-examination, makeup, make-up
  remediation, deferred, supplementary, rattrapage, seconde chance, nachklausur, nachprüfung, wiederholungs*
  herkansing, herexamen, hertentamen, omtenta*, reeksamen, kontinuasjonseksamen, uusinta*
  extraordinaria, poprawkowy, bütünleme`);

/** An event with one of these words and no duration is a deadline, as learning platforms write it. */
export const COURSEWORK_WORDS =
  createWordList(`assignment, essay, coursework, homework, hw, problem set
  pset, report, quiz, project, paper, portfolio, dissertation, proposal, draft, worksheet, devoir, rapport
  hausarbeit, hausaufgabe, übungsblatt, opdracht, verslag, uppgift, oblig, tehtävä, tarea, trabalho`);
