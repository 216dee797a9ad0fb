import { foldText } from '../../text/normalizeText';

/**
 * A `closing` entry is the deadline of an item that has no `due` entry. `opening` includes a
 * teacher's grading date, which is not the student's deadline either.
 */
export type EntryRole = 'due' | 'closing' | 'completion' | 'opening';

export interface Wording {
  role: EntryRole;
  /** The name of the assignment or quiz. */
  title: string;
}

/** Templates are separated by "|" or a line break, and "*" stands for the item's name. */
type Templates = [EntryRole, string][];

const MOODLE_TEMPLATES: Templates = [
  [
    'due',
    `* is due | * is due (extension) | * due | * (due date) | * closes | * (quiz closes) | * (lesson closes)
    * deadline for submissions | * deadline for assessment | * (submissions deadline) | * (assessment deadline)
    * ist fällig | * endet | * schließt | * (abgabetermin) | * (fälligkeitsdatum) | * (test schließt)
    * est due | * est due (extension) | * está pendente | fecha '*' | * cierran | * - надо сдать
    موعد * سر رسیده است | תאריך סגירה: * | * đóng | *-(r)en itxiera-data
    * doit être rendu | * doit être effectué | * se termine | * ferme | fermeture de * | * (date de remise)
    vencimiento de * | * está en fecha de entrega | * fecha de entrega | * está pendiente | * pendiente
    se cierra * | * se cierra | * cierra | * vence | venciment de * | * venç | es tanca * | * es tanca
    * está marcado(a) para esta data | término de * | * termina | termina o prazo de * | * fecha | * encerra
    * è in scadenza | * in scadenza | termine consegna * | * chiude | chiusura * | chiusura di *
    * moet worden ingeleverd | * moet ingeleverd worden | * is verschuldigd | * sluit
    * har förfallit | * förfaller | * stänger | * stängs | * stenger | * skal afleveres | * lukker
    * sulkeutuu | * on palautettava viimeistään | * erääntyy | * (termin oddania) | * zamyka się
    zamknięcie * | * končí | * esedékes | * zárul | * kapanıyor | * - срок сдачи | * закрывается | * закривається
    * مستحق | * يغلق | יש להגיש את * | * נסגר | * jatuh tempo | * ditutup | * đến hạn | * đóng cửa
    *の提出期限 | *の締切 | *終了 | *截止 | *到期 | *关闭 | *關閉 | * 마감`,
  ],
  [
    'completion',
    `* should be completed | * sollte abgeschlossen sein | * devrait être achevé | * doit être achevé
    * debería completarse | * debe ser completado | * deve ser concluído | * deve essere completato
    * moet voltooid zijn | * tulisi suorittaa | abschluss erwartet für * | * debería ser completado
    * hauria d'estar completa | * tamamlanmalı | * мусіць быць выканана | cần hoàn thành *
    يجب إكمال * | ينبغي أن يكون * مكتملاً`,
  ],
  [
    'opening',
    `* opens | * (quiz opens) | * (lesson opens) | * opens for submissions | * opens for assessment
    * (opens for submissions) | * (opens for assessment) | * is due to be graded | * starts | * begins
    * beginnt | * öffnet | * (test öffnet) | * ist zur bewertung fällig
    * s'ouvre | * ouvre | * commence | ouverture de * | * doit être évalué
    se abre * | * se abre | * abre | * abren | * pendiente de revisión | s'obre * | * s'obre | início de *
    * apre | apertura * | apertura di * | * opent | * öppnar | * öppnas | * åpner | * åbner | * avautuu
    * otwiera się | otwarcie * | * začíná | * nyílik | * açılıyor | * открывается | * відкривається
    * يفتح | * נפתח | * dibuka | * mở ra | *開始 | *开放 | *开启 | *啟用 | * 시작
    abre '*' | תאריך פתיחה: * | * mở | *開啟 | *-(r)en hasiera-data | * doit être classé
    * moet worden beoordeeld | * - должно быть оценено | * s'ha de qualificar | *の評価締切
    * está com avaliação pendente | * está com avaliação marcada para esta data
    * está pendiente de ser calificado | * مستحق لمنح التقدير`,
  ],
];

const BRIGHTSPACE_TEMPLATES: Templates = [
  ['due', '* - due | * - échéance | * - à échéance | * - vencimiento | * - vervaldatum'],
  [
    'closing',
    `* - availability ends | * - fin de la disponibilité | * - la disponibilité prend fin
    * - la disponibilidad finaliza | * - beschikbaarheid eindigt`,
  ],
  ['opening', '* - available | * - availability starts | * - disponible | * - beschikbaar'],
];

const TEMPLATE_SEPARATOR_PATTERN = /[|\n]/;
/** The colon of "Lab report: is due" and the period of "Blatt 1 ist fällig." */
const TRAILING_PUNCTUATION_PATTERN = /[ .:,-]{1,5}$/;
/** " / AB101 - Algebra", which some sites append to every title. */
const SITE_SUFFIX_SEPARATOR = ' / ';

/** Folds each character separately, so that the result has the indexes of `text`. */
function foldCharacters(text: string): string {
  return text
    .replaceAll('’', "'")
    .replaceAll('–', '-')
    .replace(/[^a-z\d ]/g, (character) => {
      const folded = foldText(character);
      return folded.length === 1 ? folded : character;
    });
}

function createWordingParser(templates: Templates): (text: string) => Wording | null {
  const listAffixes = (): { role: EntryRole; prefix: string; suffix: string }[] =>
    templates
      .flatMap(([role, list]) =>
        list.split(TEMPLATE_SEPARATOR_PATTERN).map((template) => {
          const [prefix = '', suffix = ''] = foldCharacters(template.trim()).split('*');
          return { role, prefix, suffix };
        }),
      )
      .sort(
        (first, second) =>
          (second.prefix + second.suffix).length - (first.prefix + first.suffix).length,
      );
  // Built lazily to reduce launch time.
  let affixes: ReturnType<typeof listAffixes> | undefined;

  return (text) => {
    affixes ??= listAffixes();
    const sentence = text.replace(TRAILING_PUNCTUATION_PATTERN, '');
    const folded = foldCharacters(sentence);
    const match = affixes.find(
      ({ prefix, suffix }) => folded.startsWith(prefix) && folded.endsWith(suffix),
    );
    if (!match) return null;
    const name = sentence.slice(match.prefix.length, sentence.length - match.suffix.length);
    return { role: match.role, title: name.replace(TRAILING_PUNCTUATION_PATTERN, '') || sentence };
  };
}

const parseMoodleSentence = createWordingParser(MOODLE_TEMPLATES);

export const parseBrightspaceWording = createWordingParser(BRIGHTSPACE_TEMPLATES);

export function parseMoodleWording(text: string): Wording | null {
  const suffixIndex = text.lastIndexOf(SITE_SUFFIX_SEPARATOR);
  return (
    parseMoodleSentence(text) ??
    (suffixIndex > 0 ? parseMoodleSentence(text.slice(0, suffixIndex)) : null)
  );
}
