// Optional conveniences. Every page works without this script.

function enablePasswordToggle(button) {
  const input = document.getElementById(button.getAttribute('aria-controls'));

  function setPasswordVisible(isVisible) {
    input.type = isVisible ? 'text' : 'password';
    button.firstElementChild.textContent = isVisible ? 'Hide' : 'Show';
  }

  button.addEventListener('click', () => setPasswordVisible(input.type === 'password'));
  // Password managers offer to save only a field whose type is `password`.
  input.form.addEventListener('submit', () => setPasswordVisible(false));
  button.hidden = false;
}

function enableCopyButton(button) {
  button.addEventListener('click', async () => {
    try {
      await navigator.clipboard.writeText(document.getElementById('recovery-code').textContent);
      button.textContent = 'Copied';
    } catch {
      button.textContent = 'Press and hold the code to copy it';
    }
  });
  button.hidden = false;
}

// A redirect to the app's URL scheme leaves the page loaded, so the button must not stay disabled.
const SUBMIT_DISABLED_MS = 5000;

function preventDoubleSubmission(button) {
  button.form.addEventListener('submit', () => {
    button.disabled = true;
    setTimeout(() => (button.disabled = false), SUBMIT_DISABLED_MS);
  });
}

document.querySelectorAll('[data-password-toggle]').forEach(enablePasswordToggle);
document.querySelectorAll('[data-copy-code]').forEach(enableCopyButton);
document.querySelectorAll('[type=submit]').forEach(preventDoubleSubmission);
