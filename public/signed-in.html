<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>Secure Notes</title>
    <script src="/signed-in.js"></script>
  </head>
  <body>
    <main>
      <p>You can close this window and go back to your notes.</p>
      <p lang="ar" dir="rtl">يمكنك إغلاق هذه النافذة والعودة إلى ملاحظاتك.</p>
    </main>
  </body>
</html>
