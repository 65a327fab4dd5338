/* global location */
// Asks for what the first screen shows while the app's code is still arriving. See early_replies.ts.
{
  const ALWAYS = ['/me', '/server'];
  const ON_HOME = ['/feed?limit=20', '/stories', '/lives', '/notifications/unread', '/conversations/unread'];
  const token = localStorage.getItem('session_token');
  const opensHome = /^\/app\/?$/.test(location.pathname);
  const replies = (globalThis.earlyReplies = new Map());
  for (const url of token ? [...ALWAYS, ...(opensHome ? ON_HOME : [])] : []) {
    const reply = { askedAt: Date.now() };
    replies.set(url, reply);
    fetch(url, { headers: { Authorization: `Bearer ${token}` } })
      .then(async (response) => {
        const data = await response.json();
        if (response.ok) reply.data = data;
      })
      .catch(() => undefined);
  }
}
