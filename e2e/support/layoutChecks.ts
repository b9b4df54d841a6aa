// These run in the page.

/** Controls too small for a thumb, and text that runs off the side of the screen. */
export function findMisfits() {
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const slides = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || slides(element.parentElement));
  const controls = [
    ...document.querySelectorAll(
      'button, input:not([role=switch]), textarea, [role=radio], [role=tab], [role=link]',
    ),
  ];
  const small = controls
    .filter(isShown)
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44);
  const clipped = [...document.querySelectorAll('[dir=auto], input')]
    .filter((element) => isShown(element) && !slides(element))
    .filter((element) => element.getBoundingClientRect().right > innerWidth + 1);
  return [...small, ...clipped].map((element) => element.ariaLabel ?? element.textContent);
}

/** Fields that cannot be brought wholly into view, or that something covers once they are. */
export function findCoveredFields() {
  const sheet = document.querySelector('[aria-modal=true]');
  const fields = [...(sheet ?? document).querySelectorAll('input:not([role=switch]), textarea')];
  return fields
    .filter(
      (field) => field.checkVisibility({ visibilityProperty: true }) && !field.closest('[aria-hidden=true]'),
    )
    .filter((field) => {
      field.scrollIntoView({ block: 'start' });
      const { x, y, width } = field.getBoundingClientRect();
      return [4, 40].some((down) => document.elementFromPoint(x + width / 2, y + down) !== field);
    })
    .map((field) => field.ariaLabel);
}
