/** The link that the widget and the voice shortcut open. */
export const LOG_VISIT_LINK = 'platemark://log-visit';

export function isLogVisitLink(url: string): boolean {
  return url.toLowerCase().startsWith(LOG_VISIT_LINK);
}
