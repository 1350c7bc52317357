// Hands Google's answer to the app, in the message that expo-web-browser waits for: the address,
// and the request's `state` as the sender. The app checks both and closes this window.
const url = location.href;
const answer = new URLSearchParams(location.hash.slice(1) || location.search);

// Takes the token out of the address bar and this window's history.
history.replaceState(null, '', location.pathname);
window.opener?.postMessage({ url, expoSender: answer.get('state') }, location.origin);
