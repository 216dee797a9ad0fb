/** "A", "12", "B2" or "2B" */
const GROUP_NAME = String.raw`(?:[A-Z]\d{0,2}|\d\d?[A-Z]?)\b`;
const LIST_SEPARATOR = String.raw`,? (?:and|or|und|et|en|y|&) | ?[,/&+] ?`;
/** "Group A" or "Groups 1, 2 & 3". The second capture is the dash of a range: "Groups A-C". */
const GROUP_LIST_PATTERN = new RegExp(
  String.raw`\b(?:groups?|grp|groupes?|gruppen?|groep|grupp?o?):? (${GROUP_NAME}(?:(?:${LIST_SEPARATOR})${GROUP_NAME})*)(?:( ?[-–] ?| to )${GROUP_NAME})?`,
  'gi',
);
const LIST_SEPARATOR_PATTERN = new RegExp(LIST_SEPARATOR, 'i');

/** Returns the student groups that `text` names, in upper case. A range of groups gives none. */
export function listGroupNames(text: string): string[] {
  const matches = [...text.matchAll(GROUP_LIST_PATTERN)];
  if (matches.some((match) => match[2])) return [];
  const names = matches.flatMap(
    (match) => match[1]?.toUpperCase().split(LIST_SEPARATOR_PATTERN) ?? [],
  );
  return [...new Set(names)];
}
