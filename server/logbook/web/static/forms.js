// Enhancements only: every form also works without this script.

for (const toggle of document.querySelectorAll('.password-toggle')) {
  const input = document.getElementById(toggle.getAttribute('aria-controls'));
  toggle.hidden = false;
  toggle.addEventListener('click', () => {
    const isRevealed = input.type === 'password';
    input.type = isRevealed ? 'text' : 'password';
    toggle.setAttribute('aria-pressed', String(isRevealed));
  });
}

for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? 'This file is larger than the limit.' : '');
    input.reportValidity();
  });
}

// A second submission would fail: the first one replaces the CSRF token or deletes the record.
document.addEventListener('submit', event => {
  if (event.target.ariaBusy === 'true') {
    event.preventDefault();
  } else if (!('repeatable' in event.target.dataset)) {
    event.target.ariaBusy = 'true';
  }
});

window.addEventListener('pageshow', () => {
  for (const form of document.forms) {
    form.ariaBusy = 'false';
  }
});
