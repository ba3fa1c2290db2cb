/**
 * Makes Tab skip what is hidden from assistive technology, as Full Keyboard
 * Access does on iOS. A browser ignores `aria-hidden` when it moves the focus.
 */
export function installKeyboardAccess(): void {
  window.addEventListener(
    'keydown',
    event => {
      if (event.key !== 'Tab') {
        return;
      }
      const hiddenElements = document.querySelectorAll(
        '[aria-hidden="true"]:not([inert])',
      );
      const setInert = (isInert: boolean) =>
        hiddenElements.forEach(element =>
          element.toggleAttribute('inert', isInert),
        );
      setInert(true);
      // An inert element also ignores the pointer, which a sheet's backdrop needs.
      setTimeout(() => setInert(false));
    },
    { capture: true },
  );
}
