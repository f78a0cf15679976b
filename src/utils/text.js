const DEVANAGARI_SYLLABLE =
  /^[\u0904-\u0939](?:\u093C?\u094D[\u0915-\u0939])*[\u093C\u093E-\u094C\u0901-\u0903]*/;

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(name) {
  return name.split(' ')[0];
}

/** Returns "RK" for "Ramesh Kumar", and the first syllable of a Devanagari name. */
export function getInitials(name) {
  const syllable = name.match(DEVANAGARI_SYLLABLE);
  if (syllable) return syllable[0];
  const words = name.split(' ').slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
