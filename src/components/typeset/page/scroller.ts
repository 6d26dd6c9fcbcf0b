import { wrap } from './elements';

/** KaTeX's boxes overhang their ink by this much. */
const SLACK_PX = 2;

/** Lets an element scroll sideways, and gives the box that scrolls. */
export function makeScrollable(element: Element): HTMLElement {
  const track = wrap(element, 'track');
  wrap(track, 'scroller');
  track.addEventListener('scroll', () => showHints(track));
  return track;
}

/** Marks each side on which there is more to see. */
export function showHints(track: Element): void {
  const remaining = track.scrollWidth - track.clientWidth - track.scrollLeft;
  track.parentElement?.classList.toggle(
    'more-left',
    track.scrollLeft > SLACK_PX,
  );
  track.parentElement?.classList.toggle('more-right', remaining > SLACK_PX);
}
