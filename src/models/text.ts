/** Formats a count with its noun, such as "1 dose" or "3 doses". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Keeps the first `maxLength` code points, and appends an ellipsis if any were removed. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}
