<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Pasyal account</title>
    <link rel="icon" href="logo.svg" />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <main>
      <img src="logo.svg" alt="Pasyal" width="56" height="56" />
      <h1>Delete your Pasyal account</h1>
      <p>
        <strong>What goes:</strong> your name, contact details, addresses, notes, favorites,
        coupons, Rewards card link, event registrations and communities, within 30 days.
      </p>
      <p>
        <strong>What stays:</strong> the amounts and items of past orders and payments, without
        anything that identifies you.
      </p>

      <form id="recipient-form">
        <label for="recipient">The mobile number or email you sign in with</label>
        <input id="recipient" autocomplete="username" autocapitalize="none" required />
        <button>Send code</button>
      </form>
      <form id="code-form" hidden>
        <label for="code">The 6-digit code we sent you</label>
        <input id="code" autocomplete="one-time-code" inputmode="numeric" required />
        <button class="danger">Delete my account</button>
        <a href="./">Start again</a>
      </form>
      <p id="error" role="alert"></p>
      <p id="confirmation" role="status"></p>
    </main>
  </body>
</html>
