/** Calls the API as one account. A method resolves with the parsed body, or rejects unless 2xx. */
export function createApiClient({ apiServer }, token) {
  const createSender = (method) => async (path, body) => {
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(`http://127.0.0.1:${apiServer.port}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered status=${response.status}: ${text}`);
    }
    return text && JSON.parse(text);
  };
  return {
    get: createSender('GET'),
    post: createSender('POST'),
    put: createSender('PUT'),
    patch: createSender('PATCH'),
  };
}

/** Returns the code in the latest e-mail that the SMTP server received for `email`. */
export function findSignInCode({ apiServer }, email) {
  const message = apiServer.smtpServer.messages.findLast(({ to }) => to === email);
  return message?.text.match(/\b\d{6}\b/)[0];
}

/** Signs in by e-mail code, and returns `{ token, user }`. */
export async function createSession(deployment, email) {
  const api = createApiClient(deployment);
  await api.post('/auth/code', { email });
  return api.post('/auth/verify', { email, code: findSignInCode(deployment, email) });
}

/** The typed messages that the server has stored, oldest first. */
export async function listMessageBodies(account, conversationPath) {
  const { items } = await account.api.get(`${conversationPath}/messages`);
  return items
    .filter(({ kind }) => kind === 'text')
    .map(({ body }) => body)
    .reverse();
}
