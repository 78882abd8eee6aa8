/* The forms work without this script. It adds the password toggle and stops a double submission. */

const { document } = globalThis;

function enablePasswordToggle(form) {
  const toggle = form.querySelector('.password-toggle');
  const input = form.elements.password;
  toggle.hidden = false;
  // Keeps the focus, and so the keyboard, on the input.
  toggle.addEventListener('mousedown', event => event.preventDefault());
  toggle.addEventListener('click', () => {
    const isVisible = input.type === 'password';
    input.type = isVisible ? 'text' : 'password';
    toggle.setAttribute('aria-pressed', isVisible);
  });
}

function preventDoubleSubmission(form) {
  const button = form.querySelector('[type=submit]');
  form.addEventListener('submit', () => (button.disabled = true));
  // The page stays open when the user returns to it or cancels the navigation.
  form.addEventListener('input', () => (button.disabled = false));
  globalThis.addEventListener('pageshow', () => (button.disabled = false));
}

for (const form of document.forms) {
  enablePasswordToggle(form);
  preventDoubleSubmission(form);
}
