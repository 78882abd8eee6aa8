/** One line of facts, such as "Room · 12 seats". Falsy `parts` are omitted. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}
