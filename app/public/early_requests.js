/* global location */
// Asks for what the first screen shows while the app's code is still arriving. See early_replies.ts.
{
  const token = localStorage.getItem('session_token');
  const opensHome = /^\/app\/?$/.test(location.pathname);
  const replies = (globalThis.earlyReplies = new Map());
  for (const url of token ? ['/me', ...(opensHome ? ['/feed?limit=20'] : [])] : []) {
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
