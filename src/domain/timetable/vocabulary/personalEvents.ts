import { createWordList, splitWords, Vocabulary } from './Vocabulary';

/**
 * Words of events that are no module. A `certain` word decides alone. A `possible` word also occurs
 * in module names, such as "Social Work", so it decides only in a short name with no `academic` word.
 */
export const PERSONAL_WORDS = new Vocabulary<'certain' | 'possible' | 'academic'>([
  [
    'academic',
    `*ology, *ologie, *ología, *nomics, *physik, *matik, *technik, *physics, *matics, *istics, *graphy, *sophy, theory, studies
    science, sciences, introduction, intro, principles, foundations, methods, analysis, history, law
    policy, politics, ethics, management, engineering, design, media, research, professional, clinical
    algebra, calculus, chemistry, systems, structures, programming, learning, networks, accounting
    social work, soziale arbeit, travail social, trabajo social, droit, derecho, diritto`,
  ],
  [
    'certain',
    `gym, workout, shift, shifts, birthday, bday, anniversary, dentist, haircut, appointment
    lunch, dinner, breakfast, brunch, coffee, drinks, pub, yoga, pilates, zumba, spin class, parkrun
    crossfit, bouldering, laundry, groceries, shopping, rent, payday, babysitting, volunteering, commute
    mum, mom, dad, grandma, date night, movie night, game night, driving lesson, flight to, train to
    bus to, work at, club, soc, meeting, meetup, catch-up, standup, study group, rehearsal
    anniversaire, déjeuner, dîner, muscu, rdv, rendez-vous, boulot, réservation
    geburtstag, zahnarzt, mittagessen, mittagspause, fitnessstudio, schicht, nebenjob, werkstudent
    verjaardag, tandarts, bijbaan, borrel, födelsedag, bursdag, fødselsdag, syntymäpäivä, lounas
    kuntosali, urodziny, siłownia, cumpleaños, gimnasio, almuerzo, aniversário, almoço, compleanno
    palestra, pranzo, день рождения, *生日*, *健身*, バイト`,
  ],
  [
    'possible',
    `work, job, training, practice, match, run, running, swim, swimming, climbing, cycling
    football, soccer, rugby, netball, hockey, tennis, badminton, basketball, volleyball, cricket, rowing
    boxing, karate, judo, dance, salsa, fitness, choir, band, orchestra, piano, guitar, chess, society
    social, party, church, mosque, prayer, therapy, doctor, call, flight, train, study, library, cleaning
    cinema, movies, gig, karaoke, tablets, pills, meds, medication, vitamins, meditate, physio, nap
    bins, walk, sleep, night, morning, evening, team, lesson, class, travail, foot, piscine, pause, arbeit
    fußball, schwimmen, chor, werk, werken, sporten, voetbal, jobb, träning, trening, työ, praca
    trabajo, fútbol, entrenamiento, treino, lavoro, allenamento, работа`,
  ],
]);

export function hasAcademicWord(text: string): boolean {
  return PERSONAL_WORDS.findMatches(splitWords(text)).some(({ value }) => value === 'academic');
}

/** Words of a reserved slot that belongs to no module. */
export const PLACEHOLDER_WORDS = createWordList(
  'to be advised, to be confirmed, to be announced, placeholder, reserved, platzhalter, à définir',
);

/** Words of what is due or examined outside university: "Phone bill due", "Eye exam". */
export const HOUSEHOLD_WORDS = createWordList(
  `bill, bills, invoice, payment, repayment, instalment, installment, fee, fees, deposit, mortgage, loan
  subscription, membership, renewal, insurance, tax, credit card, direct debit, library book, library books
  mot, car, bins, parcel, delivery, period, baby, vaccination, prescription, eye, dental, driving, vet
  miete, rechnung, loyer, facture, huur, hyra, husleie, alquiler, factura, affitto, bolletta`,
);
