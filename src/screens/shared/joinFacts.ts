/** Joins the parts of a caption with middle dots, and omits those that are false or empty. */
export function joinFacts(facts: (string | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}
