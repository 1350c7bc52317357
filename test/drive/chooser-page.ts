export const chooserPage = (emails) => ({
  status: 200,
  headers: { 'content-type': 'text/html; charset=utf-8' },
  body: `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Choose an account</title>
  <style>
    form { font: 1rem system-ui; display: grid; gap: 0.75rem; max-width: 22rem; margin: 3rem auto }
    button { font: inherit; padding: 0.75rem }
  </style>
  <form method="post">
    <h1>Choose an account</h1>
    <p>This is a local stand-in, not Google. What it stores is gone when it stops.</p>
    <label><input type="checkbox" name="allow" checked /> Let the app keep its own data in Drive</label>
    ${emails.map((email) => `<button name="account" value="${email}">${email}</button>`).join('')}
    <button name="cancel">Cancel</button>
  </form>
</html>`,
});
