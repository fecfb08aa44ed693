function hashOf(text: string): number {
  let hash = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) hash = Math.imul(hash ^ text.charCodeAt(i), 0x01000193);
  return hash;
}

/**
 * The UUID of the record that plays `role` for another record. Every phone and the server work out
 * the same one, so that nothing is made twice. It is cheap enough to compute for every run at once.
 */
export function derivedId(id: string, role: string): string {
  const head = (parseInt(id.slice(0, 8), 16) ^ hashOf(role)) >>> 0;
  return head.toString(16).padStart(8, '0') + id.slice(8);
}
