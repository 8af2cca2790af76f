/* global document */

const ERROR_MESSAGES = {
  VALIDATION_FAILED: 'Please check what you entered.',
  CODE_INVALID: 'Wrong or expired code',
  CODE_LOCKED: 'Too many wrong codes. Try again in 15 minutes.',
  CODE_RESEND_TOO_SOON: 'We just sent you a code. Wait 30 seconds to ask for another.',
  RATE_LIMITED: 'Too many tries. Please try again later.',
  ACCOUNT_HAS_ROLE: 'Ask a mall admin to remove your staff or admin access first.',
};
const DEFAULT_ERROR_MESSAGE = 'That didn’t work. Check your connection and try again.';

const recipientForm = document.getElementById('recipient-form');
const codeForm = document.getElementById('code-form');
const errorText = document.getElementById('error');

/** Returns the response, or throws an Error whose message is the API's error code. */
async function postJson(path, body, headers = {}) {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error((await response.json()).code);
  return response;
}

function handleSubmit(form, submitForm) {
  const button = form.querySelector('button');
  form.addEventListener('submit', async event => {
    event.preventDefault();
    button.disabled = true;
    errorText.textContent = '';
    try {
      await submitForm();
      form.hidden = true;
    } catch (error) {
      errorText.textContent = ERROR_MESSAGES[error.message] ?? DEFAULT_ERROR_MESSAGE;
    }
    button.disabled = false;
  });
}

handleSubmit(recipientForm, async () => {
  await postJson('/auth/code', { recipient: recipientForm.recipient.value });
  codeForm.hidden = false;
  codeForm.code.focus();
});

handleSubmit(codeForm, async () => {
  const response = await postJson('/auth/verify', {
    recipient: recipientForm.recipient.value,
    code: codeForm.code.value.replace(/\s/g, ''),
  });
  const { token } = await response.json();
  await postJson('/me/deletion', {}, { Authorization: `Bearer ${token}` });
  document.getElementById('confirmation').textContent =
    'Your account will be deleted, and you’re signed out everywhere. To keep it, sign in to the app within 14 days.';
});
