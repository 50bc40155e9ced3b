/** Removes letter case and diacritics, so that `isik` matches `Işık`. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/ı/g, 'i');
}

/** Returns whether every word of `search` occurs in one of `texts`. */
export function matchesSearch(search: string, ...texts: (string | null | undefined)[]): boolean {
  const foldedText = foldText(texts.join(' '));
  return foldText(search)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** Matches folded words. An abbreviation that is also a name, such as `Aras`, needs its period. */
const TITLE_PATTERN =
  /^((prof|doc|dr)\.?|(ogr|gor|ars|aras|uzm|op|yrd|hems|assoc|asst)\.|ogretim|arastirma|uyesi|gorevlisi|ebe)$/;

function removeTitles(name: string): string[] {
  const words = name.match(/[^\s.]+\.?/g) ?? [];
  const nameIndex = words.findIndex((word) => !TITLE_PATTERN.test(foldText(word)));
  return words.slice(Math.max(0, nameIndex));
}

function splitName(fullName: string): string[] {
  // A registry may write `Kaya, Nur`.
  return fullName.split(',').reverse().flatMap(removeTitles);
}

export function getFirstName(fullName: string): string {
  return splitName(fullName)[0] ?? '';
}

export function getInitials(fullName: string): string {
  const [first = '', ...others] = splitName(fullName);
  return [first, others.at(-1) ?? ''].map((word) => [...word][0] ?? '').join('');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
