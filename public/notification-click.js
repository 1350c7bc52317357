// Imported by the service worker, which shows reminders in browsers on phones.
async function openReminder(reminder) {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (pages.length === 0) {
    const path = reminder?.noteId ? `note/${encodeURIComponent(reminder.noteId)}` : 'upcoming';
    await self.clients.openWindow(new URL(path, self.registration.scope).href);
    return;
  }
  // Only one tab has the notes open, and it is not known here which.
  for (const page of pages) page.postMessage({ tappedReminder: reminder });
  await pages[0].focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openReminder(event.notification.data));
});
